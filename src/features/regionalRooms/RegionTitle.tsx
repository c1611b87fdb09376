import type { ReactElement } from 'react';
import { View } from 'react-native';

import { roomRoutes, type Region } from '@diwan/contract';

import { useApiQuery } from '../../api';
import { Column, REGION_SCENES, Row, Scene, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useStyles } from './RegionalRoomScreen.styles';

const COUNT_REFRESH_INTERVAL_MS = 30_000;

export function RegionTitle({ region }: { region: Region }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data } = useApiQuery(
    roomRoutes.getDirectory,
    {},
    { refreshInterval: COUNT_REFRESH_INTERVAL_MS },
  );
  const count = data?.regionalRooms.find(room => room.region === region)?.participantCount;

  return (
    <Row gap="sm">
      <View style={styles.thumbnail}>
        <Scene name={REGION_SCENES[region]} />
      </View>
      <Column isFlexible>
        <Text role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t(`common.regions.${region}`)}
        </Text>
        <Row gap="xxs">
          {Boolean(count) && <View style={styles.presenceDot} />}
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {count ? t('regionalRooms.presence', { value: count }) : t('regionalRooms.publicChat')}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}
