import fc from 'fast-check';

import {
  VOICE_MESSAGE_MAX_DURATION_MS,
  WAVEFORM_BAR_COUNT,
  WAVEFORM_MAX_LEVEL,
} from '@diwan/contract';

import { createFakePlatform } from '../../../../test/app/fakes';
import { setPlatform } from '../../../platform';
import { buildWaveform, convertToLevel } from './levels';
import { RecordingSession } from './RecordingSession';

afterEach(() => jest.useRealTimers());

test('a recording stops at five minutes, and keeps its result', async () => {
  jest.useFakeTimers();
  const platform = createFakePlatform();
  setPlatform(platform);
  const session = await RecordingSession.start(() => {});

  await jest.advanceTimersByTimeAsync(VOICE_MESSAGE_MAX_DURATION_MS + 10_000);

  expect(platform.voiceRecorder.stopRecording).toHaveBeenCalledTimes(1);
  expect(await session.stop()).toMatchObject({ durationMs: VOICE_MESSAGE_MAX_DURATION_MS });
});

test('any input levels give a waveform that the envelope accepts', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ noNaN: true }), { maxLength: 200, size: 'max' }), levelsDb => {
      const waveform = buildWaveform(levelsDb.map(convertToLevel));

      expect(waveform).toHaveLength(WAVEFORM_BAR_COUNT);
      expect(
        waveform.filter(
          level => !Number.isInteger(level) || level < 0 || level > WAVEFORM_MAX_LEVEL,
        ),
      ).toEqual([]);
    }),
    { seed: 6 },
  );
});
