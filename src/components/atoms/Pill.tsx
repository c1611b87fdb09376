import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '../../theme';
import { CONTROL_TONES, type ControlTone } from './controlTones';
import { Icon } from './Icon';
import { useStyles } from './Pill.styles';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  tone?: ControlTone;
  style?: StyleProp<ViewStyle>;
}

/** A small label that cannot be pressed. */
export function Pill({ label, icon, tone = 'secondary', style }: PillProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  const { fill, content } = CONTROL_TONES[tone];
  return (
    <View style={[styles.pill, fill && { backgroundColor: color[fill] }, style]}>
      {icon && <Icon icon={icon} size={14} color={content} />}
      <Text variant="caption" weight="bold" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
