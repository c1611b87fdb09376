import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REGIONS, type Region } from '@diwan/contract';

import { Column, REGION_SCENES, Row, SceneOption, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useStyles } from './RegionPicker.styles';

interface RegionPickerProps {
  value: Region | undefined;
  isInvalid: boolean;
  onChange: (region: Region) => void;
}

export function RegionPicker({ value, isInvalid, onChange }: RegionPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text variant="label" weight="bold">
        {t('auth.region')}
      </Text>
      <Row role="radiogroup" aria-label={t('auth.region')} gap="xxs" style={styles.grid}>
        {REGIONS.map(region => (
          <SceneOption
            key={region}
            scene={REGION_SCENES[region]}
            label={t(`common.regions.${region}`)}
            isSelected={region === value}
            onPress={() => onChange(region)}
            style={styles.tile}
          >
            <View style={styles.scrim} />
            <View style={styles.content}>
              <Text variant="subheading" color="onArt">
                {t(`common.regions.${region}`)}
              </Text>
            </View>
          </SceneOption>
        ))}
      </Row>
      {isInvalid && (
        <Text role="alert" variant="label" color="danger">
          {t('auth.regionRequired')}
        </Text>
      )}
    </Column>
  );
}
