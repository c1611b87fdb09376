import { useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { roomRoutes, type RoomCard } from '@diwan/contract';

import { refetchQueries, usePagedQuery } from '../../../api';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  Skeleton,
  useDebouncedValue,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { useTheme } from '../../../theme';
import { ROOM_CARD_HEIGHT, useStyles } from './cards.styles';
import { DirectoryHeader } from './DirectoryHeader';
import { LiveRoomCard } from './LiveRoomCard';
import { useLiveDirectory } from './useLiveDirectory';

/** Below this width per unit of font scale, the create button has no room for its label. */
const LABELLED_BUTTON_MIN_WIDTH = 360;

function RoomListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { radius } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="sm">
      {[0, 1, 2].map(index => (
        <Skeleton key={index} height={ROOM_CARD_HEIGHT} radius={radius.card} />
      ))}
    </Column>
  );
}

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<RoomCard>>(null);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() || undefined);
  const query = usePagedQuery(roomRoutes.listLive, { query: { search } });
  useLiveDirectory();
  useScrollToTop(listRef);

  const isSearching = searchText !== null;
  const createAction = {
    label: t('rooms.create'),
    icon: Plus,
    onPress: () => navigation.navigate('CreateRoom'),
  };
  const actions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'common.close' : 'common.search')}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      {width / fontScale >= LABELLED_BUTTON_MIN_WIDTH ? (
        <Button {...createAction} size="small" />
      ) : (
        <IconButton {...createAction} tone="primary" />
      )}
    </>
  );
  const emptyState = search ? (
    <EmptyState icon={Search} title={t('rooms.noMatch')} message={t('rooms.noMatchHint')} />
  ) : (
    <EmptyState
      icon={AudioLines}
      title={t('rooms.empty')}
      message={t('rooms.emptyHint')}
      action={{ ...createAction, label: t('rooms.createFirst'), tone: 'soft' }}
    />
  );

  return (
    <Screen isTab title={t('common.tabs.RoomsTab')} actions={actions}>
      {isSearching && (
        <View style={styles.search}>
          <SearchField
            label={t('rooms.search')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        </View>
      )}
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={room => room.id}
        renderItem={({ item }) => (
          <View style={styles.listItem}>
            <LiveRoomCard room={item} />
          </View>
        )}
        ListHeaderComponent={isSearching ? null : <DirectoryHeader />}
        emptyState={emptyState}
        skeleton={<RoomListSkeleton />}
        onRefresh={() => refetchQueries(roomRoutes.getDirectory)}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
