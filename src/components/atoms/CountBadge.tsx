import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { localizeDigits } from '../../locale';
import { useStyles } from './CountBadge.styles';
import { Text } from './Text';

const MAX_COUNT = 99;

/** Renders nothing for a count of 0. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onAccent"
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {localizeDigits(count > MAX_COUNT ? `${MAX_COUNT}+` : String(count))}
      </Text>
    </View>
  );
}
