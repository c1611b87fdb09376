import { computeDistanceKm, type Coordinates } from '@diwan/contract';

const MAX_CITY_DISTANCE_KM = 30;

/** City centres. Their names are under `events.cities` in the translations. */
export const CITIES = [
  { id: 'qamishli', group: 'rojava', coordinates: { lat: 37.052, lng: 41.231 } },
  { id: 'hasakah', group: 'rojava', coordinates: { lat: 36.502, lng: 40.748 } },
  { id: 'kobani', group: 'rojava', coordinates: { lat: 36.891, lng: 38.354 } },
  { id: 'afrin', group: 'rojava', coordinates: { lat: 36.512, lng: 36.869 } },
  { id: 'diyarbakir', group: 'bakur', coordinates: { lat: 37.914, lng: 40.231 } },
  { id: 'van', group: 'bakur', coordinates: { lat: 38.501, lng: 43.373 } },
  { id: 'mardin', group: 'bakur', coordinates: { lat: 37.313, lng: 40.735 } },
  { id: 'batman', group: 'bakur', coordinates: { lat: 37.887, lng: 41.132 } },
  { id: 'urfa', group: 'bakur', coordinates: { lat: 37.167, lng: 38.795 } },
  { id: 'dersim', group: 'bakur', coordinates: { lat: 39.107, lng: 39.548 } },
  { id: 'hakkari', group: 'bakur', coordinates: { lat: 37.577, lng: 43.737 } },
  { id: 'erbil', group: 'basur', coordinates: { lat: 36.191, lng: 44.009 } },
  { id: 'sulaymaniyah', group: 'basur', coordinates: { lat: 35.557, lng: 45.436 } },
  { id: 'duhok', group: 'basur', coordinates: { lat: 36.867, lng: 42.988 } },
  { id: 'kirkuk', group: 'basur', coordinates: { lat: 35.468, lng: 44.392 } },
  { id: 'halabja', group: 'basur', coordinates: { lat: 35.178, lng: 45.986 } },
  { id: 'zakho', group: 'basur', coordinates: { lat: 37.144, lng: 42.687 } },
  { id: 'sanandaj', group: 'rojhilat', coordinates: { lat: 35.314, lng: 46.996 } },
  { id: 'kermanshah', group: 'rojhilat', coordinates: { lat: 34.314, lng: 47.065 } },
  { id: 'mahabad', group: 'rojhilat', coordinates: { lat: 36.763, lng: 45.722 } },
  { id: 'urmia', group: 'rojhilat', coordinates: { lat: 37.553, lng: 45.076 } },
  { id: 'ilam', group: 'rojhilat', coordinates: { lat: 33.637, lng: 46.423 } },
  { id: 'berlin', group: 'diaspora', coordinates: { lat: 52.52, lng: 13.405 } },
  { id: 'cologne', group: 'diaspora', coordinates: { lat: 50.938, lng: 6.96 } },
  { id: 'hamburg', group: 'diaspora', coordinates: { lat: 53.551, lng: 9.994 } },
  { id: 'hanover', group: 'diaspora', coordinates: { lat: 52.376, lng: 9.732 } },
  { id: 'frankfurt', group: 'diaspora', coordinates: { lat: 50.11, lng: 8.682 } },
  { id: 'munich', group: 'diaspora', coordinates: { lat: 48.137, lng: 11.576 } },
  { id: 'istanbul', group: 'diaspora', coordinates: { lat: 41.008, lng: 28.978 } },
  { id: 'stockholm', group: 'diaspora', coordinates: { lat: 59.329, lng: 18.069 } },
  { id: 'london', group: 'diaspora', coordinates: { lat: 51.507, lng: -0.128 } },
  { id: 'paris', group: 'diaspora', coordinates: { lat: 48.857, lng: 2.352 } },
  { id: 'amsterdam', group: 'diaspora', coordinates: { lat: 52.368, lng: 4.904 } },
  { id: 'brussels', group: 'diaspora', coordinates: { lat: 50.847, lng: 4.352 } },
  { id: 'vienna', group: 'diaspora', coordinates: { lat: 48.208, lng: 16.374 } },
  { id: 'zurich', group: 'diaspora', coordinates: { lat: 47.377, lng: 8.541 } },
  { id: 'oslo', group: 'diaspora', coordinates: { lat: 59.914, lng: 10.752 } },
  { id: 'nashville', group: 'diaspora', coordinates: { lat: 36.163, lng: -86.782 } },
  { id: 'toronto', group: 'diaspora', coordinates: { lat: 43.653, lng: -79.383 } },
] as const;

export type City = (typeof CITIES)[number];
export type CityId = City['id'];

export function findSurroundingCity(point: Coordinates): City | undefined {
  return CITIES.find(city => computeDistanceKm(city.coordinates, point) <= MAX_CITY_DISTANCE_KM);
}
