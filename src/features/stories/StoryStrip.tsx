import type { PropsWithChildren, ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import Plus from 'lucide-react-native/icons/plus';

import type { StoryGroup } from '@diwan/contract';

import { Avatar, Column, Icon, Pressable, Row, Skeleton, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { OutboxStatus } from '../outbox';
import { hasUnseenStory } from './playback';
import { useSeenStories } from './seenStories';
import { StoryBackground } from './StoryBackground';
import { storyOutbox } from './storyCache';
import { AVATAR_SIZE, useStyles } from './StoryStrip.styles';
import { useStoryGroups } from './useStoryGroups';

const SKELETON_COUNT = 4;

interface StripItemProps extends PropsWithChildren {
  label: string;
  name: string;
  ring: 'none' | 'seen' | 'unseen';
  onPress: () => void;
}

function StripItem({ label, name, ring, onPress, children }: StripItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable label={label} onPress={onPress} style={styles.item}>
      <View style={[styles.ring, styles[ring]]}>{children}</View>
      <Text
        variant="caption"
        weight={ring === 'unseen' ? 'medium' : 'regular'}
        color={ring === 'seen' ? 'textMuted' : 'text'}
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
    </Pressable>
  );
}

/** It carries the member's avatar until their own story does. */
function AddStoryItem({ hasOwnStory }: { hasOwnStory: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useOwnProfile();
  return (
    <StripItem
      label={t('stories.add')}
      name={t(hasOwnStory ? 'stories.addShort' : 'stories.own')}
      ring="none"
      onPress={() => navigation.navigate('StoryComposer')}
    >
      {hasOwnStory ? (
        <View style={styles.addTile}>
          <Icon icon={Plus} size={26} color="accent" />
        </View>
      ) : (
        <>
          <Avatar user={profile} size={AVATAR_SIZE} isFrameHidden />
          <View style={styles.addBadge}>
            <Icon icon={Plus} size={16} color="onAccent" />
          </View>
        </>
      )}
    </StripItem>
  );
}

function StripSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      {Array.from({ length: SKELETON_COUNT }, (_unused, index) => (
        <View key={index} style={styles.item}>
          <View style={styles.ring}>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} />
          </View>
          <Skeleton width={44} height={12} />
        </View>
      ))}
    </Row>
  );
}

function QueuedStories(): ReactElement[] {
  const styles = useStyles();
  return storyOutbox.useItems().map(item => (
    <Row key={item.id} gap="sm" style={styles.queuedStory}>
      <View style={styles.thumbnail}>
        {item.payload ? (
          <StoryBackground colorIndex={item.payload.colorIndex} />
        ) : (
          <Image
            source={item.files[0]?.uri}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Column isFlexible>
        <OutboxStatus item={item} />
      </Column>
    </Row>
  ));
}

/** The member's own stories, then authors with an unseen story, then the others. */
export function StoryStrip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: userId } = useOwnProfile();
  const seenStories = useSeenStories();
  const { items, error, loadMore } = useStoryGroups({ isRefetchedOnMount: true });

  const isOwn = (group: StoryGroup): boolean => group.author.id === userId;
  const getRing = (group: StoryGroup): 'seen' | 'unseen' =>
    hasUnseenStory(group, seenStories) ? 'unseen' : 'seen';
  const otherGroups = items?.filter(group => !isOwn(group)) ?? [];
  const groups = [
    ...(items?.filter(isOwn) ?? []),
    ...otherGroups.filter(group => getRing(group) === 'unseen'),
    ...otherGroups.filter(group => getRing(group) === 'seen'),
  ];

  function renderGroup({ item: group }: { item: StoryGroup }): ReactElement {
    const { id, displayName: name } = group.author;
    return (
      <StripItem
        label={isOwn(group) ? t('stories.own') : t(`stories.${getRing(group)}`, { name })}
        name={isOwn(group) ? t('stories.own') : name}
        ring={getRing(group)}
        onPress={() =>
          navigation.navigate('StoryViewer', {
            authorIds: groups.map(({ author }) => author.id),
            initialAuthorId: id,
          })
        }
      >
        <Avatar user={group.author} size={AVATAR_SIZE} isFrameHidden />
      </StripItem>
    );
  }

  return (
    <>
      {/* A horizontal FlashList is blank in a right-to-left layout. */}
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={groups}
        keyExtractor={group => group.author.id}
        renderItem={renderGroup}
        ListHeaderComponent={<AddStoryItem hasOwnStory={groups.some(isOwn)} />}
        ListFooterComponent={items || error ? null : <StripSkeleton />}
        onEndReached={loadMore}
        contentContainerStyle={styles.strip}
      />
      <QueuedStories />
    </>
  );
}
