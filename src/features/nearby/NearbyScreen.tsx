import { useState, type ReactElement } from 'react';

import { nearbyRoutes } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Column, ErrorState, ListSkeleton, Screen, Skeleton } from '../../components';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { RADAR_HEIGHT } from './nearby.styles';
import { NearbyMembers } from './NearbyMembers';
import { OptIn } from './OptIn';
import { RegionMembers } from './RegionMembers';

export function NearbyScreen(): ReactElement {
  const { t } = useTranslation();
  const { radius } = useTheme();
  const { data: location, error, mutate } = useApiQuery(nearbyRoutes.getLocation, {});
  const [isBrowsingByRegion, setIsBrowsingByRegion] = useState(false);

  if (location?.cell) return <NearbyMembers cell={location.cell} version={location.version} />;
  if (isBrowsingByRegion)
    return <RegionMembers onUseLocation={() => setIsBrowsingByRegion(false)} />;
  if (location) return <OptIn onChooseRegion={() => setIsBrowsingByRegion(true)} />;

  return (
    <Screen title={t('nearby.title')}>
      {error ? (
        <ErrorState error={error} onRetry={() => mutate()} />
      ) : (
        <>
          <Column padding="md">
            <Skeleton height={RADAR_HEIGHT} radius={radius.card} />
          </Column>
          <ListSkeleton />
        </>
      )}
    </Screen>
  );
}
