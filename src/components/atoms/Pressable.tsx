import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const PRESSED_STYLE = { opacity: 0.7, transform: [{ scale: 0.98 }] };
const DISABLED_STYLE = { opacity: 0.45 };

/** The base of every control: it has a role, a label and feedback on press. */
export function Pressable({ label, style, ...props }: PressableProps): ReactElement {
  return (
    <NativePressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && DISABLED_STYLE]}
    />
  );
}
