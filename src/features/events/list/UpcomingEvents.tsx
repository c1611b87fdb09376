import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';

import { eventRoutes } from '@diwan/contract';

import { refetchQueries, usePagedQuery } from '../../../api';
import {
  Button,
  Column,
  EmptyState,
  LinkRow,
  Section,
  useDebouncedValue,
  usePermission,
  useSheet,
} from '../../../components';
import { useTranslation } from '../../../locale';
import { LocationExplainer, RadiusSlider, usePositionRequest, useRadiusKm } from '../../nearby';
import { CitySheet } from '../CitySheet';
import { useStyles } from '../events.styles';
import { setOrigin, useOrigin, type Origin } from '../originStore';
import { EventList, EventListSkeleton } from './EventList';
import { useDeviceOrigin } from './useDeviceOrigin';

function EventsAround({
  origin,
  onChangeOrigin,
}: {
  origin: Origin;
  onChangeOrigin: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const radiusKm = useDebouncedValue(useRadiusKm());
  const query = usePagedQuery(eventRoutes.search, {
    query: { radiusKm },
    body: { origin: origin.coordinates },
  });
  useEffect(() => void refetchQueries(eventRoutes.search), [origin]);

  return (
    <EventList
      query={query}
      header={
        <Section>
          <LinkRow
            icon={origin.cityId ? MapPin : LocateFixed}
            label={t(origin.cityId ? `events.cities.${origin.cityId}` : 'events.aroundYou')}
            value={t('events.change')}
            onPress={onChangeOrigin}
          />
          <RadiusSlider />
        </Section>
      }
      emptyState={
        <EmptyState
          icon={CalendarDays}
          title={t('events.empty.title')}
          message={t('events.empty.message')}
          action={{ label: t('events.create'), onPress: () => navigation.navigate('CreateEvent') }}
        />
      }
    />
  );
}

function OriginPrompt({
  onLocate,
  onChooseCity,
}: {
  onLocate: () => void;
  onChooseCity: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { isDenied, requestPermission } = usePositionRequest();
  if (isDenied) {
    return (
      <LocationExplainer
        message={t('events.denied')}
        manualLabel={t('events.city.choose')}
        onChooseManually={onChooseCity}
      />
    );
  }
  return (
    <Column>
      <EmptyState
        icon={CalendarDays}
        title={t('events.origin.title')}
        message={t('events.origin.message')}
      />
      <Column gap="xs">
        <Button
          label={t('nearby.useLocation')}
          icon={LocateFixed}
          onPress={async () => (await requestPermission()) && onLocate()}
        />
        <Button label={t('events.city.choose')} tone="secondary" onPress={onChooseCity} />
      </Column>
    </Column>
  );
}

export function UpcomingEvents(): ReactElement {
  const styles = useStyles();
  const origin = useOrigin();
  const citySheet = useSheet();
  const requestPermission = usePermission();
  const { locate, isLocating } = useDeviceOrigin();

  return (
    <>
      {origin ? (
        <EventsAround origin={origin} onChangeOrigin={() => citySheet.open()} />
      ) : (
        <ScrollView contentContainerStyle={styles.list}>
          {isLocating ? (
            <EventListSkeleton />
          ) : (
            <OriginPrompt onLocate={locate} onChooseCity={() => citySheet.open()} />
          )}
        </ScrollView>
      )}
      <CitySheet
        {...citySheet.props}
        onSelect={({ id, coordinates }) => setOrigin({ coordinates, cityId: id })}
        onUseLocation={origin && (async () => (await requestPermission('location')) && locate())}
      />
    </>
  );
}
