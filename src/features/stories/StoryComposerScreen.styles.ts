import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

const SWATCH_SIZE = 30;
const SHUTTER_SIZE = 76;

export const useStyles = createStyles(theme => ({
  canvas: {
    flex: 1,
    marginHorizontal: theme.spacing.md,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
    backgroundColor: theme.color.surface,
  },
  textArea: { flex: 1, justifyContent: 'center', paddingHorizontal: theme.spacing.md },
  input: {
    zIndex: 1,
    maxHeight: '100%',
    color: theme.color.onArt,
    textAlign: 'center',
    textAlignVertical: 'center',
  },
  corner: { position: 'absolute', top: theme.spacing.xs, end: theme.spacing.xs },
  swatches: { flexGrow: 0, marginHorizontal: -theme.spacing.md },
  swatchRow: { paddingHorizontal: theme.spacing.sm },
  swatchTarget: {
    width: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: theme.radius.pill,
    borderColor: 'transparent',
  },
  selectedSwatchTarget: { borderColor: theme.color.text },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    overflow: 'hidden',
  },
  publishButton: { flex: 1, paddingHorizontal: theme.spacing.sm },
  cameraControls: { ...StyleSheet.absoluteFill, top: 'auto', padding: theme.spacing.md },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: theme.spacing.xxs,
    borderWidth: 4,
    borderRadius: SHUTTER_SIZE / 2,
    borderColor: theme.color.onArt,
  },
  shutterCore: { flex: 1, borderRadius: theme.radius.pill, backgroundColor: theme.color.onArt },
}));
