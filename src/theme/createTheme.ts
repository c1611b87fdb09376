import themeDefinitions from './themes.json';

type ThemeDefinition = (typeof themeDefinitions)[number];

export type Palette = ThemeDefinition['light'];
export type Gradient = readonly [string, string];

const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 40 } as const;
const RADIUS = { input: 16, card: 20, sheet: 28, pill: 999 } as const;
const SIZE = { button: 52, touchTarget: 44, icon: 22 } as const;

/** Colours that are the same in every theme, most of them for use over art. */
const FIXED_COLORS = {
  onArt: '#ffffff',
  onArtMuted: 'rgba(255, 255, 255, 0.8)',
  glass: 'rgba(255, 255, 255, 0.14)',
  glassBorder: 'rgba(255, 255, 255, 0.26)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  live: '#d92642',
  verified: '#2b8cf0',
  gold: '#ffd45e',
} as const;

export type ColorName = keyof Palette | keyof typeof FIXED_COLORS;

export interface Theme {
  index: number;
  isDark: boolean;
  isRtl: boolean;
  color: Record<ColorName, string>;
  gradient: Gradient;
  roomTint: string;
  spacing: typeof SPACING;
  radius: typeof RADIUS;
  size: typeof SIZE;
}

export const THEME_GRADIENTS = themeDefinitions.map(
  ({ gradient }) => gradient as unknown as Gradient,
);

const themeCache = new Map<string, Theme>();

/** Equal arguments give the same object, so styles derived from a theme are computed once. */
export function createTheme(index: number, isDark: boolean, isRtl: boolean): Theme {
  const cacheKey = `${index}/${isDark}/${isRtl}`;
  const cachedTheme = themeCache.get(cacheKey);
  if (cachedTheme) return cachedTheme;

  const definition = themeDefinitions[index];
  const gradient = THEME_GRADIENTS[index];
  if (!definition || !gradient) throw new RangeError(`No theme has the index ${index}`);

  const color = { ...(isDark ? definition.dark : definition.light), ...FIXED_COLORS };
  const theme = {
    index,
    isDark,
    isRtl,
    color,
    gradient,
    roomTint: definition.roomTint,
    spacing: SPACING,
    radius: RADIUS,
    size: SIZE,
  };
  themeCache.set(cacheKey, theme);
  return theme;
}

/** `hexColor` is `#rrggbb`, and `opacity` is from 0 to 1. */
export function addOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
