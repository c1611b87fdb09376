import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/AppFeature';
import { DarkTheme, useTheme } from '../../theme';
import { findAdjacentStory, findAuthorStart, resolveCursor, type StoryCursor } from './playback';
import { useSeenStories } from './seenStories';
import { StoryPage } from './StoryPage';
import { useStyles } from './StoryPage.styles';
import { useStoryGroups } from './useStoryGroups';

const SWIPE_START_DISTANCE = 24;
const SWIPE_DISTANCE = 60;

export function StoryViewerScreen({ route, navigation }: ScreenProps<'StoryViewer'>): ReactElement {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const isFocused = useIsFocused();
  const { authorIds, initialAuthorId } = route.params;
  const seenStories = useSeenStories();
  const { items: groups } = useStoryGroups({ isRefetchedOnMount: false });
  const playlist = authorIds.map(authorId => groups?.find(group => group.author.id === authorId));
  const [cursor, setCursor] = useState(() =>
    findAuthorStart(playlist, authorIds.indexOf(initialAuthorId), 1, seenStories),
  );
  const [isPaused, setIsPaused] = useState(false);
  const position = cursor && resolveCursor(playlist, cursor);
  const hasEnded = position === undefined;

  useEffect(() => {
    if (hasEnded && isFocused) navigation.goBack();
  }, [hasEnded, isFocused, navigation]);

  /** Past the last story the viewer closes. Before the first it stays. */
  function moveCursor(target: StoryCursor | undefined, step: 1 | -1): void {
    if (target || step === 1) setCursor(target);
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .minDistance(SWIPE_START_DISTANCE)
    .onEnd(({ translationX, translationY }) => {
      if (!position) return;
      if (translationY > Math.max(SWIPE_DISTANCE, Math.abs(translationX))) {
        setCursor(undefined);
      } else if (Math.abs(translationX) > SWIPE_DISTANCE) {
        const step = translationX < 0 !== isRtl ? 1 : -1;
        moveCursor(findAuthorStart(playlist, position.authorIndex + step, step, seenStories), step);
      }
    });

  return (
    <DarkTheme>
      <Screen>
        <GestureDetector gesture={swipe}>
          <View collapsable={false} style={styles.screen}>
            {position && (
              <StoryPage
                key={position.story.id}
                position={position}
                isPaused={isPaused}
                onPauseChange={setIsPaused}
                onStep={step =>
                  moveCursor(findAdjacentStory(playlist, position, step, seenStories), step)
                }
              />
            )}
          </View>
        </GestureDetector>
      </Screen>
    </DarkTheme>
  );
}
