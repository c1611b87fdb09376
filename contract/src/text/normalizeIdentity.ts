import { z } from 'zod';

import { buildSearchKey } from './buildSearchKey';
import {
  convertDigitsToAscii,
  countCodePoints,
  normalizeLine,
  removeInvisibleCharacters,
} from './normalizeText';

export const SIGN_IN_CODE_LENGTH = 6;
export const HANDLE_MIN_LENGTH = 3;
export const HANDLE_MAX_LENGTH = 20;
export const DISPLAY_NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 30;

const HANDLE_PATTERN = new RegExp(`^[a-z0-9_]{${HANDLE_MIN_LENGTH},${HANDLE_MAX_LENGTH}}$`);
const asciiEmailSchema = z.email().max(254);

function foldIdentifier(input: string): string {
  // toLowerCase would turn the Turkish İ into two code points.
  return convertDigitsToAscii(removeInvisibleCharacters(input)).replace(/İ/g, 'i').toLowerCase();
}

/** Returns the digits typed so far, in ASCII. */
export function extractDigits(input: string): string {
  return convertDigitsToAscii(input).replace(/\D/g, '');
}

export function normalizeSignInCode(input: string): string | null {
  const code = foldIdentifier(input).replace(/\p{Pd}/gu, '');
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}

export function normalizeEmail(input: string): string | null {
  // A space inside an address is a typing error with more than one possible correction.
  if (normalizeLine(input).includes(' ')) return null;
  return asciiEmailSchema.safeParse(foldIdentifier(input)).data ?? null;
}

export function normalizeHandle(input: string): string | null {
  if (normalizeLine(input).includes(' ')) return null;
  const handle = foldIdentifier(input).replace(/^@/, '');
  return HANDLE_PATTERN.test(handle) ? handle : null;
}

/** Derives a valid handle from a name or a rejected handle: "Şêrîn Aydın" gives "serin_aydin". */
export function suggestHandle(input: string): string | null {
  const words = input.split(/[\s_]+/).map(word => buildSearchKey(word).replace(/[^a-z0-9]/g, ''));
  return normalizeHandle(words.filter(Boolean).join('_').slice(0, HANDLE_MAX_LENGTH));
}

export function normalizeDisplayName(input: string): string | null {
  const name = normalizeLine(input);
  const isLongEnough = countCodePoints(removeInvisibleCharacters(name)) >= DISPLAY_NAME_MIN_LENGTH;
  return isLongEnough && countCodePoints(name) <= DISPLAY_NAME_MAX_LENGTH ? name : null;
}
