import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { SPEAKING_REPEAT_INTERVAL_MS } from '@diwan/contract';

import { SPEAKING_HOLD_TIME_MS, SpeakingIndicator } from './SpeakingIndicator';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTalkingIndicator({ isAudible = true } = {}) {
  const events: boolean[] = [];
  const indicator = new SpeakingIndicator(isSpeaking => events.push(isSpeaking));
  indicator.setAudible(isAudible);
  indicator.setTalking(true);
  return { indicator, events };
}

test('ignores a pause shorter than the hold time', () => {
  const { indicator, events } = createTalkingIndicator();

  indicator.setTalking(false);
  vi.advanceTimersByTime(SPEAKING_HOLD_TIME_MS - 1);
  indicator.setTalking(true);
  vi.advanceTimersByTime(SPEAKING_HOLD_TIME_MS);

  expect(events).toEqual([true]);
});

test('ends after the hold time', () => {
  const { indicator, events } = createTalkingIndicator();

  indicator.setTalking(false);
  vi.advanceTimersByTime(SPEAKING_HOLD_TIME_MS + SPEAKING_REPEAT_INTERVAL_MS);

  expect(events).toEqual([true, false]);
});

test('ends at once on a mute', () => {
  const { indicator, events } = createTalkingIndicator();

  indicator.setAudible(false);

  expect(events).toEqual([true, false]);
});

test('stays off for a muted speaker', () => {
  expect(createTalkingIndicator({ isAudible: false }).events).toEqual([]);
});

test('repeats while the speaker talks', () => {
  const { events } = createTalkingIndicator();

  vi.advanceTimersByTime(2 * SPEAKING_REPEAT_INTERVAL_MS);

  expect(events).toEqual([true, true, true]);
});
