import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REGIONS, ROOM_BACKGROUNDS, type Region, type RoomBackground } from '@diwan/contract';

import { useTranslation } from '../../locale';
import { REGION_SCENES } from '../atoms/Scene';
import { Column } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { SceneOption } from './SceneOption';
import { useStyles } from './ScenePickers.styles';

interface PickerProps<Value> {
  label: string;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** The eight illustrations under `label`. `aspectRatio` is a tile's width over its height. */
export function BackgroundPicker({
  label,
  value,
  onChange,
  aspectRatio,
}: PickerProps<RoomBackground> & { aspectRatio: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xxs">
      <Text variant="label" weight="bold">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {ROOM_BACKGROUNDS.map(name => (
          <SceneOption
            key={name}
            scene={name}
            label={t(`rooms.backgrounds.${name}`)}
            isSelected={name === value}
            onPress={() => onChange(name)}
            style={[styles.background, { aspectRatio }]}
          />
        ))}
      </View>
    </Column>
  );
}

/** The four regions. Only a screen reader announces `label`. */
export function RegionGrid({ label, value, onChange }: PickerProps<Region>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {REGIONS.map(region => (
        <SceneOption
          key={region}
          scene={REGION_SCENES[region]}
          label={t(`common.regions.${region}`)}
          isSelected={region === value}
          onPress={() => onChange(region)}
          style={styles.region}
        >
          <View style={styles.regionScrim} />
          <View style={styles.regionLabel}>
            <Text variant="subheading" color="onArt">
              {t(`common.regions.${region}`)}
            </Text>
          </View>
        </SceneOption>
      ))}
    </View>
  );
}
