import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Item, Rarity } from '@diwan/contract';

import { Avatar, FRAME_SCALE, Icon } from '../../components';
import { useOwnProfile } from '../../store';
import { EFFECT_ICONS } from '../roomEffects';
import { RARITY_GRADIENTS } from './rarityColors';

const SPARK_COUNTS: Record<Rarity, number> = { common: 0, rare: 4, epic: 12 };

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });

/** A frame on the member's own avatar, or an effect's emblem. `size` includes the frame. */
export function ItemPreview({ item, size }: { item: Item; size: number }): ReactElement {
  const profile = useOwnProfile();
  const coreSize = size / FRAME_SCALE;
  const gradient = RARITY_GRADIENTS[item.rarity];
  const sparkCount = SPARK_COUNTS[item.rarity];

  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {item.type === 'frame' ? (
        <Avatar user={{ ...profile, equippedFrameId: item.id }} size={coreSize} />
      ) : (
        <>
          <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
            <Circle cx={50} cy={50} r={42} fill={gradient[0]} opacity={0.25} />
            {Array.from({ length: sparkCount }, (_, index) => (
              <Path
                key={index}
                d="M50 0q1 6 6 7q-5 1-6 7q-1-6-6-7q5-1 6-7z"
                fill={gradient[index % 2]}
                transform={`rotate(${45 + (index * 360) / sparkCount} 50 50)`}
              />
            ))}
          </Svg>
          <LinearGradient
            colors={gradient}
            style={[styles.centered, { width: coreSize, height: coreSize, borderRadius: size }]}
          >
            <Icon icon={EFFECT_ICONS[item.id]} size={coreSize / 2} color="onArt" />
          </LinearGradient>
        </>
      )}
    </View>
  );
}
