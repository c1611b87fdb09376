import { decode, encode } from 'ngeohash';
import { z } from 'zod';

export const EARTH_RADIUS_KM = 6371.0088;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 100;
/** A cell of about 1.2 km by 0.6 km at the equator. */
const GEOHASH_PRECISION = 6;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export const radiusKmSchema = z.coerce.number<number>().int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);

export type Coordinates = z.infer<typeof coordinatesSchema>;

export function encodeGeohash({ lat, lng }: Coordinates): string {
  return encode(lat, lng, GEOHASH_PRECISION);
}

/** The centre of the geohash cell that contains `coordinates`. */
export function snapToCell(coordinates: Coordinates): Coordinates {
  const { latitude, longitude } = decode(encodeGeohash(coordinates));
  return { lat: latitude, lng: longitude };
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The distance that members see: rounded up to whole kilometres, and at least 1. */
export function computeDisplayedDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.max(1, Math.ceil(computeDistanceKm(from, to)));
}
