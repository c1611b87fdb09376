import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: 56,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
  },
  flush: { paddingHorizontal: theme.spacing.xxs, minHeight: 52 },
  radio: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: theme.color.textMuted,
  },
  radioSelected: { borderWidth: 7, borderColor: theme.color.accent },
}));
