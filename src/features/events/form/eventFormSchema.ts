import { z } from 'zod';

import {
  eventDetailsSchema,
  findStartTimeError,
  readCoordinates,
  type Coordinates,
} from '@diwan/contract';

/** Six decimals are about 10 cm, and keep a position equal after a round trip through the form. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function formatCoordinates(coordinates: Coordinates): string {
  const { lat, lng } = roundCoordinates(coordinates);
  return `${lat}, ${lng}`;
}

/** The messages of `startsAt` and `coordinates` are translation keys. An empty string is no value. */
export const eventFormSchema = eventDetailsSchema.extend({
  startsAt: z.string().superRefine((startsAt, context) => {
    if (startsAt === '') return context.addIssue('events.form.startRequired');
    const code = findStartTimeError(startsAt, new Date());
    if (code) context.addIssue(`events.errors.${code}`);
  }),
  coordinates: z.string().transform((text, context) => {
    const result = text.trim() === '' ? 'missing' : readCoordinates(text);
    if (typeof result !== 'string') return roundCoordinates(result);
    context.addIssue(`events.form.coordinateProblems.${result}`);
    return z.NEVER;
  }),
});

export type EventFormValues = z.input<typeof eventFormSchema>;

export interface FieldProps<Value = string> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}
