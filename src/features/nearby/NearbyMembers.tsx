import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

import { computeDisplayedDistanceKm, nearbyRoutes, type Coordinates } from '@diwan/contract';

import { hasErrorCode, refetchQueries, usePagedQuery } from '../../api';
import {
  Column,
  EmptyState,
  Pill,
  Screen,
  Section,
  showToast,
  SwitchRow,
  useAsyncAction,
  useDebouncedValue,
} from '../../components';
import { useTranslation } from '../../locale';
import { MemberList } from './MemberList';
import { useStyles } from './nearby.styles';
import { hideLocation, refreshLocation } from './ownLocation';
import { Radar } from './Radar';
import { RadiusSlider } from './RadiusSlider';
import { useRadiusKm } from './radiusStore';

/** On a shorter screen, the radar would push every member below the fold. */
const MIN_RADAR_SCREEN_HEIGHT = 700;

interface NearbyMembersProps {
  cell: Coordinates;
  version: number;
}

export function NearbyMembers({ cell, version }: NearbyMembersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSpaceForRadar = useWindowDimensions().height >= MIN_RADAR_SCREEN_HEIGHT;
  const radiusKm = useDebouncedValue(useRadiusKm());
  const query = usePagedQuery(nearbyRoutes.listMembers, { query: { radiusKm } });
  const [hide, isHiding] = useAsyncAction(async () => {
    await hideLocation();
    showToast(t('nearby.hidden'));
  });

  // Any other failure leaves the list around the stored cell, and the list reports its own errors.
  function renewLocation(): void {
    refreshLocation({ cell, version }).catch((error: unknown) => {
      if (hasErrorCode(error, 'RATE_LIMITED')) showToast(t('nearby.moveLimit'));
    });
  }
  const renewOnOpen = useEffectEvent(renewLocation);
  useEffect(() => renewOnOpen(), []);
  useEffect(() => void refetchQueries(nearbyRoutes.listMembers), [cell.lat, cell.lng]);
  useEffect(() => {
    if (hasErrorCode(query.error, 'LOCATION_REQUIRED'))
      void refetchQueries(nearbyRoutes.getLocation);
  }, [query.error]);

  return (
    <Screen title={t('nearby.title')}>
      <MemberList
        query={query}
        getUser={member => member.user}
        renderTrailing={member => (
          <Pill
            tone="soft"
            icon={MapPin}
            label={t('nearby.distance', { value: computeDisplayedDistanceKm(cell, member.cell) })}
          />
        )}
        header={
          <Column gap="sm" style={styles.listHeader}>
            {hasSpaceForRadar && <Radar users={query.items?.map(member => member.user)} />}
            <Section>
              <RadiusSlider />
              <SwitchRow
                icon={EyeOff}
                label={t('nearby.hide')}
                description={t('nearby.hideHint')}
                isOn={isHiding}
                onChange={hide}
              />
            </Section>
          </Column>
        }
        emptyState={
          <EmptyState
            icon={Users}
            title={t('nearby.empty.title')}
            message={t('nearby.empty.message')}
          />
        }
        onRefresh={renewLocation}
      />
    </Screen>
  );
}
