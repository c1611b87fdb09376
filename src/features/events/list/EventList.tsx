import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';

import type { CommunityEvent } from '@diwan/contract';

import type { PagedQuery } from '../../../api';
import { Column, PagedList, Pressable, Row, Skeleton, Text } from '../../../components';
import { formatDate, formatDay, formatDayAndTime, useTranslation } from '../../../locale';
import { useTheme } from '../../../theme';
import { EventPoster } from '../EventPoster';
import { EVENT_CARD_HEIGHT, useStyles } from '../events.styles';

interface EventListProps {
  query: PagedQuery<CommunityEvent>;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function EventListSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { radius } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="sm" style={styles.listItem}>
      <Skeleton width="35%" height={20} />
      <Skeleton height={EVENT_CARD_HEIGHT} radius={radius.card} />
      <Skeleton height={EVENT_CARD_HEIGHT} radius={radius.card} />
    </Column>
  );
}

/** Groups events by their day in the device's time zone. */
export function EventList({ query, header, emptyState }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  function renderEvent({
    item: event,
    index,
  }: {
    item: CommunityEvent;
    index: number;
  }): ReactElement {
    const previousEvent = query.items?.[index - 1];
    const isFirstOfDay =
      !previousEvent || !dayjs(event.startsAt).isSame(previousEvent.startsAt, 'day');
    const hint = [
      event.isCancelled && t('events.cancelled'),
      formatDayAndTime(event.startsAt),
      event.placeName,
      t('events.attendeeCount', { count: event.attendeeCount }),
    ];
    return (
      <View>
        {isFirstOfDay && (
          <Row gap="xs" align="baseline" style={styles.dayHeading}>
            <Text role="heading" variant="subheading">
              {formatDay(event.startsAt)}
            </Text>
            <Text variant="label" color="textMuted">
              {formatDate(event.startsAt, 'dddd')}
            </Text>
          </Row>
        )}
        <Pressable
          label={event.title}
          accessibilityHint={hint.filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          style={styles.listItem}
        >
          <EventPoster event={event} />
        </Pressable>
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      keyExtractor={event => event.id}
      renderItem={renderEvent}
      ListHeaderComponent={header}
      emptyState={emptyState}
      skeleton={<EventListSkeleton />}
      contentContainerStyle={styles.list}
    />
  );
}
