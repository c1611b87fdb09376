import { renderHook } from '@testing-library/react-native';

import { useActiveSpeakerId, useIsSpeaking } from '.';
import { advanceTime, emitSpeaking, joinRoom } from '../../../test/app/roomMediaHarness';
import { SPEAKING_TIMEOUT_MS } from './trackSpeakers';

test("an event renders only that speaker's caller", async () => {
  await joinRoom();
  const useOtherSpeaker = jest.fn(() => useIsSpeaking('berivan'));
  renderHook(useOtherSpeaker);
  const { result } = renderHook(() => useIsSpeaking('azad'));

  await emitSpeaking('azad', true);

  expect(result.current).toBe(true);
  expect(useOtherSpeaker).toHaveBeenCalledTimes(1);
});

test('expires without a repeated event', async () => {
  await joinRoom();
  const { result } = renderHook(() => useIsSpeaking('azad'));
  await emitSpeaking('azad', true);

  await advanceTime(SPEAKING_TIMEOUT_MS);

  expect(result.current).toBe(false);
});

test('the active speaker changes only when she stops', async () => {
  await joinRoom();
  const { result } = renderHook(useActiveSpeakerId);

  await emitSpeaking('azad', true);
  await emitSpeaking('berivan', true);
  await emitSpeaking('azad', true);
  expect(result.current).toBe('azad');

  await emitSpeaking('azad', false);
  expect(result.current).toBe('berivan');
});
