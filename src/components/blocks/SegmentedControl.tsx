import type { ReactElement } from 'react';

import { Pressable } from '../atoms/Pressable';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { useStyles } from './SegmentedControl.styles';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="tablist" align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.segmentSelected]}
          >
            <Text
              variant="label"
              weight="bold"
              align="center"
              color={isSelected ? 'text' : 'textMuted'}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </Row>
  );
}
