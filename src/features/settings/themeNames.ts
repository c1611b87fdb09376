/** The translation keys of the themes, by theme index. */
export const THEME_KEYS = [
  'newroz',
  'roj',
  'zeytun',
  'ciya',
  'wan',
  'dicle',
  'sev',
  'binefs',
  'gul',
  'hinar',
  'kevir',
] as const;
