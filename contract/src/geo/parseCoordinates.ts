import { convertDigitsToAscii, normalizeLine } from '../text';
import { coordinatesSchema, type Coordinates } from './coordinates';

export type CoordinatesProblem = 'unreadable' | 'ambiguous' | 'outOfRange' | 'linkWithoutPosition';

interface Angle {
  degrees: number;
  axis: keyof Coordinates | undefined;
}

const MAX_INPUT_LENGTH = 2000;
const MAX_PAIR_LENGTH = 100;

/** English letters, the German O (Ost), and the Turkish K, G, D and B. */
const HEMISPHERES: Record<string, { axis: keyof Coordinates; sign: number }> = {
  N: { axis: 'lat', sign: 1 },
  K: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  G: { axis: 'lat', sign: -1 },
  E: { axis: 'lng', sign: 1 },
  O: { axis: 'lng', sign: 1 },
  D: { axis: 'lng', sign: 1 },
  W: { axis: 'lng', sign: -1 },
  B: { axis: 'lng', sign: -1 },
};

const DECIMAL = String.raw`(\d+(?:[.,]\d+)?)`;
const HEMISPHERE = `([${Object.keys(HEMISPHERES).join('')}])?`;
const ANGLE = new RegExp(
  `^${HEMISPHERE} ?([+-])?${DECIMAL}(?: ?°(?: ?${DECIMAL}'(?: ?${DECIMAL}")?)?)? ?${HEMISPHERE}$`,
);
const SEPARATOR = / ?[,;] ?| /g;

const LINK = /https?:\/\/|geo:/i;
const LINK_NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
/** A link's pin comes before its viewport centre (`@`), which can be far from the pin. */
const LINK_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `[?&](?:q|query|coordinate|destination)=${LINK_NUMBER},[+ ]?${LINK_NUMBER}`,
  `(?:[?&]ll=|/@|geo:(?!0,0\\?))${LINK_NUMBER},${LINK_NUMBER}`,
].map(pattern => new RegExp(pattern, 'i'));

function normalizePair(input: string): string {
  // NFKC would turn the ordinal indicator, a common substitute for the degree sign, into a letter.
  return convertDigitsToAscii(normalizeLine(input).replace(/[º˚]/g, '°'))
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .replace(/\u061b/g, ';')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[”“]/g, '"')
    .replace(/^[([] ?| ?[)\]]$/g, '')
    .toUpperCase();
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = [degreesText, minutesText, secondsText].map(
    part => Number(part?.replace(',', '.') ?? 0),
  );
  const directionCount = [prefix, sign, suffix].filter(Boolean).length;
  if (directionCount > 1 || minutes >= 60 || seconds >= 60) return null;

  const hemisphere = HEMISPHERES[prefix ?? suffix ?? ''];
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return {
    degrees: magnitude * (hemisphere?.sign ?? (sign === '-' ? -1 : 1)),
    axis: hemisphere?.axis,
  };
}

function combineAngles(first: Angle | null, second: Angle | null): Coordinates[] {
  if (!first || !second || (first.axis && first.axis === second.axis)) return [];
  const [lat, lng] =
    first.axis === 'lng' || second.axis === 'lat' ? [second, first] : [first, second];
  return [{ lat: lat.degrees, lng: lng.degrees }];
}

/** A comma is a separator or a decimal mark, so every split is tried and exactly one must fit. */
function readPair(text: string): Coordinates | CoordinatesProblem {
  if (text.length > MAX_PAIR_LENGTH) return 'unreadable';
  const [pair, ...otherPairs] = [...text.matchAll(SEPARATOR)].flatMap(separator =>
    combineAngles(
      parseAngle(text.slice(0, separator.index)),
      parseAngle(text.slice(separator.index + separator[0].length)),
    ),
  );
  if (!pair) return 'unreadable';
  return otherPairs.length > 0 || parseAngle(text) ? 'ambiguous' : pair;
}

function readLink(link: string): Coordinates | CoordinatesProblem {
  const text = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : 'linkWithoutPosition';
}

/** Reads a decimal pair, a pair in degrees, minutes and seconds, or a map link. */
export function readCoordinates(input: string): Coordinates | CoordinatesProblem {
  if (input.length > MAX_INPUT_LENGTH) return 'unreadable';
  const result = LINK.test(input) ? readLink(input) : readPair(normalizePair(input));
  if (typeof result === 'string') return result;
  return coordinatesSchema.safeParse(result).success ? result : 'outOfRange';
}

export function parseCoordinates(input: string): Coordinates | null {
  const result = readCoordinates(input);
  return typeof result === 'string' ? null : result;
}
