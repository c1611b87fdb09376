import i18next, { type ParseKeys } from 'i18next';

import en from './en';

/** The message for an error's `code`, from whichever namespace has `errors.<code>`. */
export function translateError(error: unknown): string {
  const code = error instanceof Object && 'code' in error ? String(error.code) : '';
  const key = Object.keys(en)
    .map(namespace => `${namespace}.errors.${code}`)
    .find(candidate => i18next.exists(candidate));
  return i18next.t((key ?? 'common.errors.INTERNAL_ERROR') as ParseKeys);
}

/** The message for a form field's error, whose `message` is a key under `common.validation`. */
export function translateFieldError(
  error: { message?: string } | undefined,
  limits: { min?: number; max?: number } = {},
): string | undefined {
  if (!error) return undefined;
  const key = `common.validation.${error.message}`;
  return i18next.t((i18next.exists(key) ? key : 'common.validation.required') as ParseKeys, limits);
}
