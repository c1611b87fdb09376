import type { PropsWithChildren, ReactElement } from 'react';

import { ThemeProvider, useTheme } from 'styled-components/native';

import { createTheme } from './createTheme';

/** Gives its children the dark palette of the current theme, whatever the system setting. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
  const { index, isRtl } = useTheme();
  return <ThemeProvider theme={createTheme(index, true, isRtl)}>{children}</ThemeProvider>;
}
