import type { ReactElement } from 'react';

import { LinearGradient } from 'expo-linear-gradient';

import type { RoomBackground } from '@diwan/contract';

import { Pressable, Scene, type PressableProps } from '../../../components';
import { useTheme } from '../../../theme';
import { useStyles } from './cards.styles';

const SCRIM_COLORS = ['rgba(0, 0, 0, 0.58)', 'rgba(0, 0, 0, 0.46)', 'rgba(0, 0, 0, 0.1)'] as const;

/** A card of art, darkest on the side where its text starts. */
export function SceneCard({
  scene,
  style,
  children,
  ...props
}: PressableProps & { scene: RoomBackground }): ReactElement {
  const styles = useStyles();
  const startX = useTheme().isRtl ? 1 : 0;
  return (
    <Pressable {...props} style={[styles.card, style]}>
      <Scene name={scene} focusPercent={52} />
      <LinearGradient
        colors={SCRIM_COLORS}
        start={{ x: startX, y: 0.5 }}
        end={{ x: 1 - startX, y: 0.5 }}
        style={styles.scrim}
      />
      {children}
    </Pressable>
  );
}
