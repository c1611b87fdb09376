import type { ReactElement } from 'react';

import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';

import { eventRoutes, isEventOpen } from '@diwan/contract';

import { useApiQuery } from '../../../api';
import {
  Column,
  Note,
  QueryView,
  Screen,
  Section,
  Skeleton,
  useNow,
  UserRow,
} from '../../../components';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { useAccount } from '../../../store';
import { useTheme } from '../../../theme';
import { HiddenLabel } from '../../memberContent';
import { EventPoster } from '../EventPoster';
import { EVENT_HERO_HEIGHT } from '../events.styles';
import { EventButton, EventHeaderActions } from './EventActions';
import { EventFacts } from './EventFacts';

const CLOCK_INTERVAL_MS = 30_000;

function EventSkeleton(): ReactElement {
  const { t } = useTranslation();
  const { radius } = useTheme();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} gap="md">
      <Skeleton height={EVENT_HERO_HEIGHT} radius={radius.card} />
      <Skeleton height={200} radius={radius.card} />
    </Column>
  );
}

export function EventDetailScreen({ navigation, route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const ownId = useAccount().id;
  const now = new Date(useNow(CLOCK_INTERVAL_MS));
  const query = useApiQuery(eventRoutes.get, { params: { eventId: route.params.eventId } });
  const { data } = query;
  const isOpen = data !== undefined && isEventOpen(data, now);
  const canLeave = data?.isAttending === true && data.creator.id !== ownId;

  return (
    <Screen
      title={t('events.event')}
      isScrollable
      actions={data && <EventHeaderActions event={data} />}
      footer={data && (isOpen || canLeave) ? <EventButton event={data} /> : undefined}
    >
      <QueryView query={query} skeleton={<EventSkeleton />}>
        {event => (
          <>
            {event.hidden && <HiddenLabel />}
            <EventPoster event={event} isHero />
            {!isOpen && (
              <Note
                icon={event.isCancelled ? CalendarX : Clock}
                message={t(event.isCancelled ? 'events.cancelledNote' : 'events.startedNote')}
              />
            )}
            <EventFacts event={event} />
            <Section title={t('events.host')}>
              <UserRow
                user={event.creator}
                onPress={() => navigation.navigate('Profile', { userId: event.creator.id })}
              />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
