import { WHEEL_SEGMENTS } from '@diwan/contract';

const FULL_TURN_COUNT = 5;

export const SEGMENT_DEGREES = 360 / WHEEL_SEGMENTS.length;

/** The clockwise rotation, several turns after `startDegrees`, that puts a segment under the pointer. */
export function getStopDegrees(startDegrees: number, segmentIndex: number): number {
  const turnCount = Math.ceil(startDegrees / 360) + FULL_TURN_COUNT;
  return turnCount * 360 - segmentIndex * SEGMENT_DEGREES;
}

/** An SVG path of a sector that points up from the centre of a 100 × 100 view box. */
export function buildSectorPath(radius: number, degrees: number): string {
  const halfAngle = (degrees * Math.PI) / 360;
  const halfWidth = radius * Math.sin(halfAngle);
  const y = 50 - radius * Math.cos(halfAngle);
  return `M50 50L${50 - halfWidth} ${y}A${radius} ${radius} 0 0 1 ${50 + halfWidth} ${y}z`;
}
