export { useTheme } from 'styled-components/native';

export { createStyles } from './createStyles';
export {
  addOpacity,
  createTheme,
  THEME_GRADIENTS,
  type ColorName,
  type Gradient,
  type Theme,
} from './createTheme';
export { DarkTheme } from './DarkTheme';
export { FONT_ASSETS, getFontStyle, type FontWeight, type TextVariant } from './typography';
