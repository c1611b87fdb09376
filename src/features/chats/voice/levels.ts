import { WAVEFORM_BAR_COUNT, WAVEFORM_MAX_LEVEL } from '@diwan/contract';

const NOISE_FLOOR_DB = -50;

/** Maps dBFS to an integer from 0 to `WAVEFORM_MAX_LEVEL`. */
export function convertToLevel(levelDb: number): number {
  const fraction = Math.min(1, Math.max(0, 1 - levelDb / NOISE_FLOOR_DB));
  return Math.round(fraction * WAVEFORM_MAX_LEVEL);
}

/** Resamples any number of `levels` to `WAVEFORM_BAR_COUNT` bars. */
export function buildWaveform(levels: number[]): number[] {
  const levelsPerBar = levels.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const barLevels = levels.slice(
      Math.floor(index * levelsPerBar),
      Math.ceil((index + 1) * levelsPerBar),
    );
    const sum = barLevels.reduce((total, level) => total + level, 0);
    return Math.round(sum / Math.max(1, barLevels.length));
  });
}
