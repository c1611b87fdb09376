import { StyleSheet } from 'react-native';

import { useTheme } from 'styled-components/native';

import { createTheme, type Theme } from './createTheme';

/** Returns a hook that gives the style sheet for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles(): Styles {
    const { index, isDark, isRtl } = useTheme();
    // A nested ThemeProvider copies its theme, so the cache is keyed on the original.
    const theme = createTheme(index, isDark, isRtl);
    return getOrCreate(stylesByTheme, theme, () => StyleSheet.create(buildStyles(theme)));
  };
}

function getOrCreate<Key, Value>(
  cache: Map<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}
