import type { ReactElement } from 'react';
import { View } from 'react-native';

import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTranslation } from '../../locale';
import { useStyles } from './StoryPage.styles';

interface StoryProgressProps {
  storyCount: number;
  storyIndex: number;
  /** Of the story at `storyIndex`, from 0 to 1. */
  progress: SharedValue<number>;
}

export function StoryProgress({
  storyCount,
  storyIndex,
  progress,
}: StoryProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentBarStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('stories.viewer.position', { position: storyIndex + 1, total: storyCount })}
      style={styles.bars}
    >
      {Array.from({ length: storyCount }, (_unused, index) => (
        <View key={index} style={styles.track}>
          {index < storyIndex && <View style={styles.bar} />}
          {index === storyIndex && <Animated.View style={[styles.bar, currentBarStyle]} />}
        </View>
      ))}
    </View>
  );
}
