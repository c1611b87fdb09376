import type { ReactElement } from 'react';

import type { LucideIcon } from 'lucide-react-native';

import { BottomSheet, LinkRow, RadioRow, Section, useSheet } from '../../components';

interface ChoiceRowProps<Value> {
  icon: LucideIcon;
  label: string;
  options: { value: Value; label: string; description: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current choice, and opens a sheet of all options. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <LinkRow
        icon={icon}
        label={label}
        description={options.find(option => option.value === value)?.label}
        onPress={() => sheet.open()}
      />
      <BottomSheet {...sheet.props} title={label}>
        <Section>
          {options.map(option => (
            <RadioRow
              key={option.value}
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => {
                sheet.props.onClose();
                onChange(option.value);
              }}
            />
          ))}
        </Section>
      </BottomSheet>
    </>
  );
}
