import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  // A code reads left to right in every language.
  cells: { flexDirection: theme.isRtl ? 'row-reverse' : 'row', gap: theme.spacing.xs },
  cell: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    borderRadius: theme.radius.input,
    borderWidth: 1.5,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
  },
  cellActive: { borderColor: theme.color.accent },
  cellInvalid: { borderColor: theme.color.danger },
  // iOS sends no touches to a view with an opacity below 0.02.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
