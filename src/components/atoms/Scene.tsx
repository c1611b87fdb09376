import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Image } from 'expo-image';

import type { Region, RoomBackground } from '@diwan/contract';

import citadel from '../../../assets/backgrounds/citadel.webp';
import hawraman from '../../../assets/backgrounds/hawraman.webp';
import kilim from '../../../assets/backgrounds/kilim.webp';
import lake from '../../../assets/backgrounds/lake.webp';
import newroz from '../../../assets/backgrounds/newroz.webp';
import sunrise from '../../../assets/backgrounds/sunrise.webp';
import teahouse from '../../../assets/backgrounds/teahouse.webp';
import zagros from '../../../assets/backgrounds/zagros.webp';

const SCENE_IMAGES: Record<RoomBackground, number> = {
  citadel,
  hawraman,
  kilim,
  lake,
  newroz,
  sunrise,
  teahouse,
  zagros,
};

export const REGION_SCENES: Record<Region, RoomBackground> = {
  rojava: 'sunrise',
  bakur: 'lake',
  basur: 'citadel',
  rojhilat: 'hawraman',
};

interface SceneProps {
  name: RoomBackground;
  /** The length of the cross-fade when `name` changes. */
  transitionMs?: number;
  /** Which height of the art a short view shows: 0 is its top and 100 its bottom. */
  focusPercent?: number;
}

/** One of the eight illustrations, filling its parent. */
export function Scene({ name, transitionMs = 0, focusPercent = 50 }: SceneProps): ReactElement {
  return (
    <Image
      source={SCENE_IMAGES[name]}
      contentFit="cover"
      contentPosition={{ top: `${focusPercent}%`, left: '50%' }}
      transition={transitionMs}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
