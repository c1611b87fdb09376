import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';

import { eventRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../../api';
import { EmptyState, IconButton, Screen, SegmentedControl } from '../../../components';
import { useTranslation } from '../../../locale';
import type { ScreenProps } from '../../../navigation/AppFeature';
import { useStyles } from '../events.styles';
import { clearDeviceOrigin } from '../originStore';
import { EventList } from './EventList';
import { UpcomingEvents } from './UpcomingEvents';

const FILTERS = ['upcoming', 'going'] as const;

function GoingEvents({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EventList
      query={usePagedQuery(eventRoutes.listGoing, { query: {} })}
      emptyState={
        <EmptyState
          icon={CalendarCheck}
          title={t('events.goingEmpty.title')}
          message={t('events.goingEmpty.message')}
          action={{ label: t('events.goingEmpty.action'), onPress: onBrowse }}
        />
      }
    />
  );
}

export function EventsScreen({ navigation }: ScreenProps<'Events'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('upcoming');
  useEffect(() => clearDeviceOrigin, []);

  return (
    <Screen
      title={t('events.title')}
      actions={
        <IconButton
          icon={Plus}
          tone="primary"
          label={t('events.create')}
          onPress={() => navigation.navigate('CreateEvent')}
        />
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl
          options={FILTERS.map(value => ({ value, label: t(`events.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      {filter === 'upcoming' ? (
        <UpcomingEvents />
      ) : (
        <GoingEvents onBrowse={() => setFilter('upcoming')} />
      )}
    </Screen>
  );
}
