import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { getTextDirection } from '../../locale';
import { addOpacity, getFontStyle, useTheme } from '../../theme';

export interface TextInputProps extends NativeTextInputProps {
  /** What a screen reader announces. */
  label: string;
  /** Keeps an address, a handle or a link left to right in every language. */
  isAlwaysLtr?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** An input without decoration, whose font and direction follow what is typed. */
export function TextInput({ label, isAlwaysLtr, style, ...props }: TextInputProps): ReactElement {
  const theme = useTheme();
  const text = props.value || props.placeholder || '';
  const writingDirection = isAlwaysLtr
    ? 'ltr'
    : (getTextDirection(text) ?? (theme.isRtl ? 'rtl' : 'ltr'));
  const { fontFamily, fontSize } = getFontStyle(text, 'body', 'regular');

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={theme.color.textMuted}
      // Android paints this colour opaque behind the selected text.
      selectionColor={
        Platform.OS === 'android' ? addOpacity(theme.color.accent, 0.3) : theme.color.accent
      }
      cursorColor={theme.color.accent}
      selectionHandleColor={theme.color.accent}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        {
          fontFamily,
          fontSize,
          writingDirection,
          color: theme.color.text,
          textAlign: writingDirection === 'rtl' ? 'right' : 'left',
          minWidth: 0,
          padding: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
        },
        style,
      ]}
    />
  );
}
