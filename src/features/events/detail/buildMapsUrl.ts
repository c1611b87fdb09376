import { Platform } from 'react-native';

import type { EventDetails } from '@diwan/contract';

/** A link that the phone's own maps app opens, with a pin named after the place. */
export function buildMapsUrl({
  coordinates,
  placeName,
}: Pick<EventDetails, 'coordinates' | 'placeName'>): string {
  const position = `${coordinates.lat.toFixed(6)},${coordinates.lng.toFixed(6)}`;
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(placeName.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `maps://?ll=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}
