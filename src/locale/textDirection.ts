const ISOLATED_TEXT = /\u2068[^\u2069]*\u2069/g;
const RTL_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function containsRtlLetter(text: string): boolean {
  return RTL_LETTER.test(text);
}

/** The direction of the first letter outside any isolate, or undefined when there is no letter. */
export function getTextDirection(text: string): 'ltr' | 'rtl' | undefined {
  const firstLetter = /\p{L}/u.exec(text.replace(ISOLATED_TEXT, ''))?.[0];
  if (firstLetter === undefined) return undefined;
  return containsRtlLetter(firstLetter) ? 'rtl' : 'ltr';
}

/** Keeps `text` from reordering the sentence around it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** `@handle`, left to right in any context. */
export function formatHandle(handle: string, isRtl: boolean): string {
  return isRtl ? isolateText(`@${handle}`) : `@${handle}`;
}
