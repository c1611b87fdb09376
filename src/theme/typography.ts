import type { TextStyle } from 'react-native';

import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { SignikaNegative_700Bold } from '@expo-google-fonts/signika-negative/700Bold';
import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_500Medium } from '@expo-google-fonts/vazirmatn/500Medium';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';

export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  SignikaNegative_700Bold,
  Vazirmatn_400Regular,
  Vazirmatn_500Medium,
  Vazirmatn_700Bold,
};

const VARIANTS = {
  display: { fontSize: 48, isHeading: true },
  title: { fontSize: 30, isHeading: true },
  heading: { fontSize: 22, isHeading: true },
  subheading: { fontSize: 19, isHeading: true },
  body: { fontSize: 16, isHeading: false },
  label: { fontSize: 14, isHeading: false },
  caption: { fontSize: 12, isHeading: false },
} as const;

const LATIN_FONTS = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
} as const;
const ARABIC_FONTS = {
  regular: 'Vazirmatn_400Regular',
  medium: 'Vazirmatn_500Medium',
  bold: 'Vazirmatn_700Bold',
} as const;
const ARABIC_SCRIPT = /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/;

export type TextVariant = keyof typeof VARIANTS;
export type FontWeight = keyof typeof LATIN_FONTS;

/** Any Arabic-script character in `text` selects Vazirmatn, which also has Latin letters. */
export function getFontStyle(
  text: string,
  variant: TextVariant,
  weight: FontWeight,
): Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>> {
  const { fontSize, isHeading } = VARIANTS[variant];
  if (ARABIC_SCRIPT.test(text)) {
    // Vazirmatn Bold looks larger than Signika at the same size.
    const arabicFontSize = isHeading ? Math.round(fontSize * 0.92) : fontSize;
    return {
      fontFamily: ARABIC_FONTS[isHeading ? 'bold' : weight],
      fontSize: arabicFontSize,
      lineHeight: Math.round(arabicFontSize * 1.6),
    };
  }
  return isHeading
    ? { fontFamily: 'SignikaNegative_700Bold', fontSize, lineHeight: Math.round(fontSize * 1.25) }
    : { fontFamily: LATIN_FONTS[weight], fontSize, lineHeight: Math.round(fontSize * 1.4) };
}
