import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';

import { nearbyRoutes, REGIONS } from '@diwan/contract';

import { usePagedQuery } from '../../api';
import {
  Column,
  EmptyState,
  IconButton,
  REGION_SCENES,
  Row,
  SceneOption,
  Screen,
  Text,
} from '../../components';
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
      <Row role="radiogroup" aria-label={t('nearby.browseByRegion')} style={styles.regions}>
        {REGIONS.map(option => (
          <SceneOption
            key={option}
            scene={REGION_SCENES[option]}
            label={t(`common.regions.${option}`)}
            isSelected={option === region}
            onPress={() => setRegion(option)}
            style={styles.region}
          >
            <View style={styles.regionScrim} />
            <Text variant="subheading" color="onArt" style={styles.regionLabel}>
              {t(`common.regions.${option}`)}
            </Text>
          </SceneOption>
        ))}
      </Row>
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
