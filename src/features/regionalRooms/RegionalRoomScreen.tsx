import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import type { Region, RoomMessage, UserSummary } from '@diwan/contract';

import {
  Column,
  EmptyState,
  ErrorState,
  REGION_SCENES,
  Row,
  Scene,
  Screen,
  Skeleton,
  useSheet,
} from '../../components';
import { useTranslation } from '../../locale';
import type { ScreenProps } from '../../navigation/AppFeature';
import { useOwnProfile } from '../../store';
import { addOpacity, useTheme } from '../../theme';
import { SuspensionNotice } from '../memberContent';
import { ProfileSheet } from '../people';
import { MessageList, type MessageListHandle } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { useLiveMessages } from './messageQueries';
import { useStyles } from './RegionalRoomScreen.styles';
import { RegionTitle } from './RegionTitle';
import { SlowModeComposer } from './SlowModeComposer';

const SKELETON_WIDTHS = ['55%', '70%', '40%', '65%', '50%'] as const;

/** The region's scene, faint enough for text to keep its contrast. */
function Wallpaper({ region }: { region: Region }): ReactElement {
  const { color, isDark } = useTheme();
  const middleColor = addOpacity(color.background, isDark ? 0.74 : 0.88);
  return (
    <>
      <Scene name={REGION_SCENES[region]} />
      <LinearGradient
        colors={[color.background, middleColor, middleColor, color.background]}
        locations={[0, 0.35, 0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

function MessageSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { radius } = useTheme();
  return (
    <Column
      role="progressbar"
      aria-label={t('common.loading')}
      gap="xs"
      padding="md"
      justify="flex-end"
      isFlexible
    >
      {SKELETON_WIDTHS.map(width => (
        <Row key={width} gap="sm" align="flex-start">
          <Skeleton width={34} height={34} />
          <Skeleton width={width} height={60} radius={radius.card} />
        </Row>
      ))}
    </Column>
  );
}

export function RegionalRoomScreen({ route }: ScreenProps<'RegionalRoom'>): ReactElement {
  const { roomId, region } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const isSuspended = useOwnProfile().status === 'suspended';
  const query = useLiveMessages(roomId);
  const listRef = useRef<MessageListHandle>(null);
  const profileSheet = useSheet<UserSummary>();
  const menu = useSheet<RoomMessage>();

  function renderMessages(): ReactElement {
    const { items, error } = query;
    if (!items)
      return error ? <ErrorState error={error} onRetry={query.refresh} /> : <MessageSkeleton />;
    if (items.length === 0 && !query.hasMore) {
      const texts = {
        title: t('regionalRooms.emptyTitle'),
        message: t('regionalRooms.emptyMessage'),
      };
      return <EmptyState icon={MessagesSquare} {...texts} />;
    }
    return (
      <MessageList
        ref={listRef}
        query={query}
        messages={items}
        onOpenProfile={profileSheet.open}
        onOpenMenu={menu.open}
      />
    );
  }

  return (
    <Screen title={<RegionTitle region={region} />} isLive>
      <View style={styles.body}>
        {query.items && <Wallpaper region={region} />}
        {renderMessages()}
      </View>
      {isSuspended ? (
        <SuspensionNotice />
      ) : (
        <SlowModeComposer roomId={roomId} onSent={() => listRef.current?.scrollToNewest()} />
      )}
      <ProfileSheet {...profileSheet.props} user={profileSheet.subject} />
      {menu.subject && <MessageMenu {...menu.props} message={menu.subject} />}
    </Screen>
  );
}
