import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  computeDisplayedDistanceKm,
  computeDistanceKm,
  parseCoordinates,
  readCoordinates,
  snapToCell,
} from '.';
import cases from '../../../test/fixtures/textInputCases.json';

const PROPERTY_OPTIONS = { seed: 21_03, numRuns: 2000 };
/** Half the diagonal of a cell at the equator, where cells are widest. */
const MAX_SNAP_DISTANCE_KM = 0.683;

const generateDegrees = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map(value => value / 1e6);
const anyPoint = fc.record({ lat: generateDegrees(90), lng: generateDegrees(180) });

describe('snapping', () => {
  test('shows 4 km for two points 3.2 km apart', () => {
    const [from, to] = [52.517395, 52.546173].map(lat => ({ lat, lng: 13.397827 }));

    expect(computeDistanceKm(from, to)).toBeCloseTo(3.2);
    expect(computeDisplayedDistanceKm(snapToCell(from), snapToCell(to))).toBe(4);
  });

  test('shows 1 km within one cell', () => {
    expect(computeDisplayedDistanceKm({ lat: 36, lng: 44 }, { lat: 36, lng: 44 })).toBe(1);
  });

  test('changes nothing the second time', () => {
    const property = fc.property(anyPoint, point => {
      expect(snapToCell(snapToCell(point))).toEqual(snapToCell(point));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('changes a distance by at most one cell diagonal', () => {
    const property = fc.property(anyPoint, anyPoint, (from, to) => {
      const errorKm =
        computeDistanceKm(snapToCell(from), snapToCell(to)) - computeDistanceKm(from, to);
      expect(Math.abs(errorKm)).toBeLessThanOrEqual(2 * MAX_SNAP_DISTANCE_KM);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseCoordinates', () => {
  test.each(cases.filter(({ field }) => field === 'coordinates'))(
    '$note',
    ({ input, expected }) => {
      expect(parseCoordinates(input)).toEqual(expected);
    },
  );

  test.each([
    '36.5 44.25',
    '36,5,44,25',
    '36,5; 44,25',
    '\u200f(۳۶٫۵، ۴۴٫۲۵)\n',
    '36,5° N, 44,25° O',
    '44.25E 36.5N',
    `36°30'00.0"N 44°15'00.0"E`,
    '36° 30′ 0″ K 44° 15′ 0″ D',
    'geo:36.5,44.25?z=17',
    'https://maps.apple.com/?ll=36.5%2C44.25&q=Park',
    'https://www.google.com/maps/place/Park/@36.1,44.1,15z/data=!8m2!3d36.5!4d44.25',
    'https://www.openstreetmap.org/?mlat=36.5&mlon=44.25',
  ])('reads %j', input => {
    expect(parseCoordinates(input)).toEqual({ lat: 36.5, lng: 44.25 });
  });

  test.each(['−33.5, –70.25', '33.5 S 70.25 W'])('reads %j as south and west', input => {
    expect(parseCoordinates(input)).toEqual({ lat: -33.5, lng: -70.25 });
  });

  test.each([
    ['52,13', 'ambiguous'],
    ['52,5,13', 'ambiguous'],
    ['44.0, 181.0', 'outOfRange'],
    ['https://maps.app.goo.gl/abc123', 'linkWithoutPosition'],
    ['geo:0,0?q=Mauerpark', 'linkWithoutPosition'],
    ['Berlin', 'unreadable'],
    ['36.5N 44.25N', 'unreadable'],
    [`36°75'N 44°15'E`, 'unreadable'],
  ])('rejects %j as %s', (input, problem) => {
    expect(readCoordinates(input)).toBe(problem);
  });

  test('reads any point with either decimal mark', () => {
    const property = fc.property(anyPoint, fc.constantFrom('.', ','), (point, mark) => {
      const input = `${point.lat.toFixed(6)}, ${point.lng.toFixed(6)}`.replaceAll('.', mark);
      expect(parseCoordinates(input)).toEqual(point);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
