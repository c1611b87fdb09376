import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { useTheme, type ColorName } from '../../theme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

export function Icon({
  icon: Glyph,
  size,
  color = 'text',
  isFilled,
  isDirectional,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={isDirectional && theme.isRtl ? MIRRORED_STYLE : undefined}>
      <Glyph
        size={size ?? theme.size.icon}
        color={theme.color[color]}
        fill={isFilled ? theme.color[color] : 'none'}
      />
    </View>
  );
}
