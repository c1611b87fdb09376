import { getSnakePoint, type SnakePoint } from '@diwan/contract';

/**
 * A straight part of a snake's path. The head passed it from `startTick` to `endTick`, and at any
 * tick in between, fractions included, it was at `origin + velocity × tick`.
 */
export interface Segment {
  startTick: number;
  endTick: number;
  originX: number;
  originY: number;
  velocityX: number;
  velocityY: number;
}

/** `trail[0]` is the head at `tick`. The newest segment is first. */
export function buildSegments(trail: number[], tick: number): Segment[] {
  const points = trail.map(getSnakePoint);
  const segments: Segment[] = [];
  points.forEach((point, index) => {
    const olderPoint = points[index + 1];
    if (!olderPoint) return;
    const endTick = tick - index;
    const velocityX = point.x - olderPoint.x;
    const velocityY = point.y - olderPoint.y;
    const newerSegment = segments.at(-1);
    if (newerSegment?.velocityX === velocityX && newerSegment.velocityY === velocityY) {
      newerSegment.startTick = endTick - 1;
      return;
    }
    const originX = point.x - velocityX * endTick;
    const originY = point.y - velocityY * endTick;
    segments.push({ startTick: endTick - 1, endTick, originX, originY, velocityX, velocityY });
  });
  return segments;
}

/** Stays the same while the segment grows at one end and shrinks at the other. */
export function getSegmentKey({ originX, originY, velocityX, velocityY }: Segment): string {
  return [originX, originY, velocityX, velocityY].join();
}

/** Clamps `tick` to the segment. */
export function getSegmentPoint(segment: Segment, tick: number): SnakePoint {
  'worklet';
  const clampedTick = Math.min(segment.endTick, Math.max(segment.startTick, tick));
  return {
    x: segment.originX + segment.velocityX * clampedTick,
    y: segment.originY + segment.velocityY * clampedTick,
  };
}

export function findSegment(segments: Segment[], tick: number): Segment | undefined {
  'worklet';
  return segments.find(segment => segment.startTick < tick) ?? segments[segments.length - 1];
}
