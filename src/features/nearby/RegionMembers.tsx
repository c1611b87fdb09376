import { useState, type ReactElement } from 'react';

import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

import { nearbyRoutes } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import { Column, EmptyState, IconButton, RegionGrid, Screen, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useOwnProfile } from '../../store';
import { MemberList } from './MemberList';
import { useStyles } from './nearby.styles';

export function RegionMembers({ onUseLocation }: { onUseLocation: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [region, setRegion] = useState(useOwnProfile().region);
  const query = usePagedQuery(nearbyRoutes.listRegionMembers, { params: { region } });

  const header = (
    <Column gap="xs" style={styles.listHeader}>
      <RegionGrid label={t('nearby.browseByRegion')} value={region} onChange={setRegion} />
      <Text variant="label" color="textMuted">
        {t('nearby.region.hint')}
      </Text>
    </Column>
  );

  return (
    <Screen
      title={t('nearby.title')}
      actions={<IconButton icon={MapPin} label={t('nearby.useLocation')} onPress={onUseLocation} />}
    >
      <MemberList
        query={query}
        getUser={user => user}
        header={header}
        emptyState={
          <EmptyState
            icon={Users}
            title={t('nearby.empty.title')}
            message={t('nearby.region.empty')}
          />
        }
      />
    </Screen>
  );
}
