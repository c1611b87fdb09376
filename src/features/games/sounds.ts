import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import capture from '../../../assets/sounds/games/capture.mp3';
import crash from '../../../assets/sounds/games/crash.mp3';
import dice from '../../../assets/sounds/games/dice.mp3';
import eat from '../../../assets/sounds/games/eat.mp3';
import home from '../../../assets/sounds/games/home.mp3';
import step from '../../../assets/sounds/games/step.mp3';
import turn from '../../../assets/sounds/games/turn.mp3';
import win from '../../../assets/sounds/games/win.mp3';
import { playSound } from '../../components';

const SOUNDS = { capture, crash, dice, eat, home, step, turn, win };

export type GameSound = keyof typeof SOUNDS;

export const useGameSoundStore = create<{ isSoundOn: boolean }>()(
  persist((): { isSoundOn: boolean } => ({ isSoundOn: true }), {
    name: 'gameSound',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function playGameSound(name: GameSound): void {
  if (useGameSoundStore.getState().isSoundOn) playSound(SOUNDS[name]);
}
