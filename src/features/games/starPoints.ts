/** The `points` of an SVG polygon around the origin, with its first ray pointing up. */
export function buildStarPoints(
  rayCount: number,
  outerRadius: number,
  innerRadius: number,
): string {
  return Array.from({ length: 2 * rayCount }, (_unused, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / rayCount;
    return `${(radius * Math.sin(angle)).toFixed(3)},${(-radius * Math.cos(angle)).toFixed(3)}`;
  }).join(' ');
}
