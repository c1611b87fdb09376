import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';

import type { Story } from '@diwan/contract';

import { getMediaSource } from '../../api';
import {
  Avatar,
  Button,
  Column,
  IconButton,
  Pressable,
  Row,
  Text,
  UserName,
} from '../../components';
import { formatAge, useTranslation } from '../../locale';
import { useAccount } from '../../store';
import { useTheme } from '../../theme';
import { ContentMenu, HiddenLabel } from '../memberContent';
import type { StoryPosition } from './playback';
import { markStorySeen } from './seenStories';
import { getStoryFontStyle, getStoryPhotoFit, StoryBackground } from './StoryBackground';
import { deleteStory } from './storyCache';
import { useStyles } from './StoryPage.styles';
import { StoryProgress } from './StoryProgress';
import { useStoryTimer } from './useStoryTimer';

const BASE_DURATION_MS = 6000;
const READING_MS_PER_CHARACTER = 40;
/** A longer press only pauses. */
const HOLD_DELAY_MS = 250;

type LoadStatus = 'loading' | 'loaded' | 'failed';

function StoryContent({
  story,
  onStatusChange,
}: {
  story: Story;
  onStatusChange: (status: LoadStatus) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photo, text, colorIndex } = story;
  const photoUrl = photo?.url;
  const source = useMemo(() => photoUrl && getMediaSource(photoUrl, 'full'), [photoUrl]);

  return photo ? (
    <Image
      source={source}
      // A story must not outlive its 24 hours in the disk cache.
      cachePolicy="memory"
      contentFit={getStoryPhotoFit(photo)}
      accessibilityLabel={t('stories.photo')}
      onLoad={() => onStatusChange('loaded')}
      onError={() => onStatusChange('failed')}
      style={[StyleSheet.absoluteFill, { backgroundColor: photo.placeholderColor ?? undefined }]}
    />
  ) : (
    <>
      <StoryBackground colorIndex={colorIndex ?? 0} />
      <View style={styles.textArea}>
        <Text
          color="onArt"
          align="center"
          adjustsFontSizeToFit
          style={getStoryFontStyle(text ?? '')}
        >
          {text}
        </Text>
      </View>
    </>
  );
}

interface StoryPageProps {
  position: StoryPosition;
  isPaused: boolean;
  onPauseChange: (isPaused: boolean) => void;
  onStep: (step: 1 | -1) => void;
}

/** One story. Key it by the story's id, so that its timer starts again. */
export function StoryPage({
  position,
  isPaused,
  onPauseChange,
  onStep,
}: StoryPageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color } = useTheme();
  const navigation = useNavigation();
  const { id: userId } = useAccount();
  const { story, storyIndex, group } = position;
  const { id, expiresAt } = story;
  const [status, setStatus] = useState<LoadStatus>(story.photo ? 'loading' : 'loaded');
  const [isHeld, setIsHeld] = useState(false);
  const [isMenuBusy, setIsMenuBusy] = useState(false);
  const progress = useStoryTimer(
    BASE_DURATION_MS + (story.text?.length ?? 0) * READING_MS_PER_CHARACTER,
    status === 'loaded' && !isPaused && !isHeld && !isMenuBusy,
    () => onStep(1),
  );

  useEffect(() => {
    if (status === 'loaded') void markStorySeen(userId, { id, expiresAt });
  }, [status, userId, id, expiresAt]);

  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onPressIn: () => setIsHeld(true),
    // With this handler set, the release of a long press is not a tap.
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };

  return (
    <View style={styles.page}>
      {status !== 'failed' && <StoryContent story={story} onStatusChange={setStatus} />}
      <View style={styles.tapZones}>
        <Pressable
          {...holdProps}
          label={t('stories.viewer.previous')}
          onPress={() => onStep(-1)}
          style={styles.previousZone}
        />
        <Pressable
          {...holdProps}
          label={t('stories.viewer.next')}
          onPress={() => onStep(1)}
          style={styles.nextZone}
        />
      </View>
      <Column gap="md" style={styles.centered}>
        {status === 'loading' && (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={color.onArt} />
        )}
        {status === 'failed' && (
          <>
            <Text align="center">{t('common.loadFailed')}</Text>
            <Button
              label={t('common.retry')}
              tone="glass"
              size="small"
              onPress={() => setStatus('loading')}
            />
          </>
        )}
      </Column>
      <LinearGradient colors={[color.scrim, 'transparent']} style={styles.shade} />
      <View style={styles.header}>
        <StoryProgress
          storyCount={group.stories.length}
          storyIndex={storyIndex}
          progress={progress}
        />
        <Row>
          <Pressable
            label={group.author.displayName}
            onPress={() => navigation.navigate('Profile', { userId: group.author.id })}
            style={styles.author}
          >
            <Avatar user={group.author} size={36} isFrameHidden />
            <Column isFlexible>
              <UserName user={group.author} variant="label" color="onArt" />
              <Text variant="caption" color="onArt">
                {formatAge(story.createdAt)}
              </Text>
            </Column>
          </Pressable>
          <IconButton
            icon={isPaused ? Play : Pause}
            tone="plain"
            color="onArt"
            label={t(isPaused ? 'stories.viewer.resume' : 'stories.viewer.pause')}
            onPress={() => onPauseChange(!isPaused)}
          />
          <ContentMenu
            targetType="story"
            targetId={id}
            author={group.author}
            color="onArt"
            onDelete={() => deleteStory(id)}
            onBusyChange={setIsMenuBusy}
          />
          <IconButton
            icon={X}
            tone="plain"
            color="onArt"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </Row>
        {story.hidden && <HiddenLabel />}
      </View>
    </View>
  );
}
