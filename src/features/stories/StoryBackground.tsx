import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';

import type { Media } from '@diwan/contract';

import { getFontStyle, THEME_GRADIENTS, useTheme } from '../../theme';

/** Darkens the gradients enough for white text. */
const SHADE_STYLE = { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.2)' };
const MAX_TITLE_LENGTH = 90;
const MAX_FILLING_ASPECT_RATIO = 0.6;

/** Fills its parent with the colour of a text story. */
export function StoryBackground({ colorIndex }: { colorIndex: number }): ReactElement {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={THEME_GRADIENTS[colorIndex] ?? gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <View style={SHADE_STYLE} />
    </LinearGradient>
  );
}

/** Long text gets a smaller size, so that it fits the smallest phone. */
export function getStoryFontStyle(text: string): TextStyle {
  const isShort = text.length <= MAX_TITLE_LENGTH && text.split('\n').length <= 5;
  return getFontStyle(text, isShort ? 'title' : 'heading', 'bold');
}

/** A photo about as tall as a screen fills it. Any other is shown whole. */
export function getStoryPhotoFit({
  width,
  height,
}: Pick<Media, 'width' | 'height'>): 'cover' | 'contain' {
  return width && height && width / height <= MAX_FILLING_ASPECT_RATIO ? 'cover' : 'contain';
}
