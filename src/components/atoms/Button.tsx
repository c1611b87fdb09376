import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '../../theme';
import { useStyles } from './Button.styles';
import { CONTROL_TONES, type ControlTone } from './controlTones';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  tone?: ControlTone;
  size?: 'large' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  tone = 'primary',
  size = 'large',
  icon,
  isLoading,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { color } = useTheme();
  const { fill, content } = CONTROL_TONES[tone];

  return (
    <Pressable
      {...props}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], fill && { backgroundColor: color[fill] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color[content]} />}
      {!isLoading && icon && <Icon icon={icon} size={20} color={content} />}
      <Text
        variant={size === 'large' ? 'body' : 'label'}
        weight="bold"
        color={content}
        align="center"
        style={styles.label}
      >
        {props.label}
      </Text>
    </Pressable>
  );
}
