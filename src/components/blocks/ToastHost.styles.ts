import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  toast: {
    maxWidth: '92%',
    minHeight: 48,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.spacing.lg,
    backgroundColor: theme.color.text,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.3)',
  },
  message: { flexShrink: 1, paddingVertical: theme.spacing.sm },
  action: {
    minHeight: theme.size.touchTarget,
    minWidth: theme.size.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
