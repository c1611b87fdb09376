import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { I18nManager, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextDirection } from '../../locale';
import {
  getFontStyle,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** `content` aligns by the text's own direction, for paragraphs that members write. */
  align?: 'start' | 'center' | 'end' | 'content';
}

function extractText(children: ReactNode): string {
  return Children.toArray(children)
    .map(child =>
      isValidElement<{ children?: ReactNode }>(child)
        ? extractText(child.props.children)
        : String(child),
    )
    .join('');
}

/** Picks the font and the writing direction from the string itself. */
export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'text',
  align = 'start',
  style,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const text = extractText(props.children);
  const writingDirection = getTextDirection(text) ?? (theme.isRtl ? 'rtl' : 'ltr');
  const isRightAligned =
    align === 'content' ? writingDirection === 'rtl' : theme.isRtl !== (align === 'end');
  // React Native swaps `left` and `right` in a mirrored layout.
  const edge = isRightAligned === Boolean(I18nManager.isRTL) ? 'left' : 'right';

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        getFontStyle(text, variant, weight),
        {
          color: theme.color[color],
          textAlign: align === 'center' ? 'center' : edge,
          writingDirection,
        },
        style,
      ]}
    />
  );
}
