import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  top: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.xxs },
  list: { gap: theme.spacing.md, padding: theme.spacing.md, paddingTop: theme.spacing.sm },
  footer: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
  preview: { borderRadius: theme.radius.card, backgroundColor: theme.roomTint, overflow: 'hidden' },
  previewScrim: { ...StyleSheet.absoluteFill, backgroundColor: theme.color.scrim, opacity: 0.7 },
}));
