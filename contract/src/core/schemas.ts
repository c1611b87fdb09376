import { z } from 'zod';

import { countCodePoints, normalizeLine, normalizeParagraphs } from '../text/normalizeText';

export const idSchema = z.uuid().toLowerCase();
export const timestampSchema = z.iso.datetime();
export const idempotencyKeySchema = z.uuid();

export const pageQuerySchema = z.object({ cursor: idSchema.optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The issue messages that shared schemas produce. The app translates them. */
export type ValidationMessage = 'tooShort' | 'tooLong';

interface TextRules {
  minLength: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** User text: normalized first, then measured in code points. */
export function createTextSchema({ minLength, maxLength, isMultiline }: TextRules): z.ZodString {
  return z
    .string()
    .overwrite(isMultiline ? normalizeParagraphs : normalizeLine)
    .refine(text => countCodePoints(text) >= minLength, 'tooShort')
    .refine(text => countCodePoints(text) <= maxLength, 'tooLong');
}

/** A field whose `normalize` function returns the clean value, or null to reject with `message`. */
export function createNormalizedSchema(
  normalize: (input: string) => string | null,
  message: string,
): z.ZodString {
  return z
    .string()
    .refine(input => normalize(input) !== null, message)
    .overwrite(input => normalize(input) ?? input);
}
