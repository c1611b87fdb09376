import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Icon } from '../atoms/Icon';
import { Pressable, type PressableProps } from '../atoms/Pressable';
import { Column } from '../atoms/Stack';
import { Switch } from '../atoms/Switch';
import { Text } from '../atoms/Text';
import { useStyles } from './ListRow.styles';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  icon?: LucideIcon;
  description?: string;
  isDestructive?: boolean;
  /** Without side padding, for a row directly inside a sheet. */
  isFlush?: boolean;
  trailing?: ReactNode;
}

/** An action, in a `Section` or a sheet. */
export function ListRow({
  icon,
  description,
  isDestructive,
  isFlush,
  trailing,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Pressable
      accessibilityHint={description}
      {...props}
      style={[styles.row, isFlush && styles.flush, props.style]}
    >
      {icon && <Icon icon={icon} color={color} />}
      <Column isFlexible>
        <Text weight="medium" color={color}>
          {props.label}
        </Text>
        {description !== undefined && (
          <Text variant="label" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      {trailing}
    </Pressable>
  );
}

/** Opens another screen, and can show the current `value`. */
export function LinkRow({ value, ...props }: ListRowProps & { value?: string }): ReactElement {
  const trailing = (
    <>
      {value !== undefined && (
        <Text variant="label" color="textMuted">
          {value}
        </Text>
      )}
      {props.trailing}
      <Icon icon={ChevronRight} size={20} color="textMuted" isDirectional />
    </>
  );
  return <ListRow {...props} trailing={trailing} />;
}

export function SwitchRow({
  isOn,
  onChange,
  ...props
}: ListRowProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<Switch isOn={isOn} />}
    />
  );
}

export function RadioRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={<View style={[styles.radio, isSelected && styles.radioSelected]} />}
    />
  );
}
