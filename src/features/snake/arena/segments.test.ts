import { getSnakeCell } from '@diwan/contract';

import { buildSegments, findSegment, getSegmentKey, getSegmentPoint } from './segments';

/** At tick 10 the head is at (7, 3), after two cells to the right and then two up. */
// prettier-ignore
const TRAIL = [[7, 3], [7, 4], [7, 5], [6, 5], [5, 5]].map(([x, y]) => getSnakeCell({ x, y }));

test.each([
  [10, { x: 7, y: 3 }],
  [8.5, { x: 7, y: 4.5 }],
  [7.25, { x: 6.25, y: 5 }],
  [11, { x: 7, y: 3 }],
])('at tick %d the head is at %j', (tick, expected) => {
  const segment = findSegment(buildSegments(TRAIL, 10), tick);

  expect(getSegmentPoint(segment, tick)).toEqual(expected);
});

test('the segments keep their keys while the snake moves on', () => {
  const nextTrail = [getSnakeCell({ x: 7, y: 2 }), ...TRAIL.slice(0, -1)];

  expect(buildSegments(nextTrail, 11).map(getSegmentKey)).toEqual(
    buildSegments(TRAIL, 10).map(getSegmentKey),
  );
});
