import { getTokenPoint, placeTokens, SEATS } from './geometry';

test.each(SEATS)('the path of seat %i moves one square at a time', seat => {
  const points = Array.from({ length: 57 }, (_unused, progress) =>
    getTokenPoint({ seat, tokenIndex: 0 }, progress, 0),
  );

  const stepLengths = points
    .slice(1)
    .map(({ x, y }, index) =>
      Math.max(Math.abs(x - points[index].x), Math.abs(y - points[index].y)),
    );

  expect(new Set(stepLengths)).toEqual(new Set([1]));
});

test.each(SEATS)('seat %i sees its own yard at the bottom left', seat => {
  expect(getTokenPoint({ seat, tokenIndex: 0 }, -1, seat)).toEqual({ x: 2.05, y: 11.05 });
});

test('tokens that share a square do not cover each other', () => {
  const [first, second] = placeTokens([[26], [], [0], []], 0);

  expect(first.scale).toBeLessThan(1);
  expect(first.x).not.toBe(second.x);
});
