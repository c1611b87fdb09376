import fc from 'fast-check';

import { AUDIO_ROUTES, chooseRoute } from './audioRoutes';

const BUILT_IN = ['speaker', 'earpiece'];

test.each([
  ['starts on the loudspeaker', [], 'speaker', BUILT_IN, 'speaker'],
  ['starts on a connected headset', [], 'speaker', [...BUILT_IN, 'wired'], 'wired'],
  ['follows a new headset', BUILT_IN, 'earpiece', [...BUILT_IN, 'bluetooth'], 'bluetooth'],
  [
    'follows a cable plugged in after Bluetooth',
    ['speaker', 'bluetooth'],
    'bluetooth',
    AUDIO_ROUTES,
    'wired',
  ],
  ['keeps the selected route', AUDIO_ROUTES, 'speaker', AUDIO_ROUTES, 'speaker'],
  [
    'falls back to the other headset',
    AUDIO_ROUTES,
    'wired',
    [...BUILT_IN, 'bluetooth'],
    'bluetooth',
  ],
  ['falls back to the loudspeaker', AUDIO_ROUTES, 'wired', BUILT_IN, 'speaker'],
])('%s', (_name, previousRoutes, route, availableRoutes, expected) => {
  expect(chooseRoute({ availableRoutes: previousRoutes, route }, availableRoutes)).toBe(expected);
});

test('always chooses an available route', () => {
  fc.assert(
    fc.property(
      fc.record({
        availableRoutes: fc.subarray(AUDIO_ROUTES),
        route: fc.constantFrom(...AUDIO_ROUTES),
      }),
      fc.subarray(AUDIO_ROUTES, { minLength: 1 }),
      (previous, availableRoutes) =>
        availableRoutes.includes(chooseRoute(previous, availableRoutes)),
    ),
    { seed: 1 },
  );
});
