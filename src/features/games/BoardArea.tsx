import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Keeps `left` on the left in a right-to-left language. */
export const UNMIRRORED_STYLE = { direction: 'ltr' } as const;

interface BoardAreaProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Pick<LayoutRectangle, 'width' | 'height'>) => ReactNode;
}

/** Takes the free space, and renders its children once that is measured. */
export function BoardArea({ style, children }: BoardAreaProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
    >
      <View style={[StyleSheet.absoluteFill, style]}>{layout && children(layout)}</View>
    </View>
  );
}
