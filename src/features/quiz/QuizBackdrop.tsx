import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';

import type { RoomBackground } from '@diwan/contract';

import { Scene } from '../../components';
import { addOpacity, useTheme } from '../../theme';

/** `isDimmed` is for a screen with text over the middle of the scene. */
export function QuizBackdrop({
  scene,
  isDimmed,
}: {
  scene: RoomBackground;
  isDimmed?: boolean;
}): ReactElement {
  const { roomTint } = useTheme();
  return (
    <>
      <Scene name={scene} transitionMs={400} />
      <LinearGradient
        colors={[
          addOpacity(roomTint, 0.6),
          addOpacity(roomTint, isDimmed ? 0.55 : 0.1),
          addOpacity(roomTint, 0.9),
        ]}
        locations={[0, 0.4, 0.85]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
