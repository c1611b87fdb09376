import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { EARTH_RADIUS_KM, type Coordinates } from '@diwan/contract';

export function selectUnitVector({ lat, lng }: Coordinates): RawBuilder<unknown> {
  return sql`compute_unit_vector(${lat}, ${lng})`;
}

/** `vectorColumn` holds a unit vector. The bounding box lets its GiST index serve the condition. */
export function isWithinRadius(
  vectorColumn: string,
  origin: Coordinates,
  radiusKm: number,
): RawBuilder<SqlBool> {
  const vector = sql.ref(vectorColumn);
  const centre = selectUnitVector(origin);
  const chordLength = 2 * Math.sin(radiusKm / EARTH_RADIUS_KM / 2);
  return sql<SqlBool>`(
    ${vector} <@ cube_enlarge(${centre}, ${chordLength}, 3) AND ${vector} <-> ${centre} <= ${chordLength}
  )`;
}
