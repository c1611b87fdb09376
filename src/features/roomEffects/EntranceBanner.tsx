import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { EffectId, UserSummary } from '@diwan/contract';

import { Avatar, Icon, Text } from '../../components';
import { useTranslation } from '../../locale';
import { useTheme } from '../../theme';
import { useStyles } from './EntranceBanner.styles';
import { EFFECT_ICONS, ENTRANCE_STYLES } from './entranceStyles';
import { ParticleField } from './ParticleField';
import { useEffectProgress } from './useEffectProgress';

export const ENTRANCE_DURATION_MS = 3200;
const SLIDE_DISTANCE = 160;

function EffectIcon({
  effectId,
  progress,
}: {
  effectId: EffectId;
  progress: SharedValue<number>;
}): ReactElement {
  const directionSign = useTheme().isRtl ? -1 : 1;
  const { degrees = 0, growth = 0, flight = 0, beatCount } = ENTRANCE_STYLES[effectId].iconMotion;
  const animatedStyle = useAnimatedStyle(() => {
    const beat = Math.sin(progress.get() * beatCount * 2 * Math.PI);
    const remainingFlight = interpolate(progress.get(), [0, 0.5], [flight, 0], 'clamp');
    return {
      transform: [
        { translateX: -remainingFlight * directionSign },
        { translateY: -remainingFlight / 3 },
        { rotate: `${beat * degrees}deg` },
        { scale: 1 + Math.abs(beat) * growth },
      ],
    };
  });
  return (
    <Animated.View style={animatedStyle}>
      <Icon icon={EFFECT_ICONS[effectId]} size={20} color="onArt" isDirectional />
    </Animated.View>
  );
}

/** Plays once when it mounts, and then stays. Without `effectId`, it is a plain line. */
export function EntranceBanner({
  user,
  effectId,
}: {
  user: UserSummary;
  effectId: EffectId | null;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { color, isRtl } = useTheme();
  const progress = useEffectProgress(ENTRANCE_DURATION_MS);
  const entranceStyle = effectId && ENTRANCE_STYLES[effectId];
  const slideStyle = useAnimatedStyle(() => {
    const remaining = (1 - Math.min(1, progress.get() * 7)) ** 3;
    return {
      opacity: 1 - remaining,
      transform: [{ translateX: remaining * (isRtl ? SLIDE_DISTANCE : -SLIDE_DISTANCE) }],
    };
  });

  return (
    <Animated.View style={[styles.container, slideStyle]}>
      {entranceStyle && (
        <View style={styles.particles}>
          <ParticleField
            particleStyle={entranceStyle.particles}
            durationMs={ENTRANCE_DURATION_MS}
          />
        </View>
      )}
      <LinearGradient
        colors={entranceStyle?.gradient ?? [color.scrim, color.scrim]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.banner}
      >
        <Avatar user={user} size={28} isFrameHidden />
        <Text variant="label" weight="bold" color="onArt" numberOfLines={1} style={styles.label}>
          {t('rooms.arrived', { name: user.displayName })}
        </Text>
        {effectId && <EffectIcon effectId={effectId} progress={progress} />}
      </LinearGradient>
    </Animated.View>
  );
}
