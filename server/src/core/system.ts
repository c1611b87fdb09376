import { randomInt } from 'node:crypto';

import type { Clock, RandomSource } from './context';

export const systemClock: Clock = { getNow: () => new Date() };
export const secureRandom: RandomSource = { getInt: bound => randomInt(bound) };
