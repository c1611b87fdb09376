import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { useTheme, type Theme } from '../../theme';

type Spacing = keyof Theme['spacing'];

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: StackProps): ReactElement {
  const { spacing } = useTheme();
  const layout = {
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column {...props} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
