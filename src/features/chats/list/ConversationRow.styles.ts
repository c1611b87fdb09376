import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  lockBadge: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    width: 22,
    height: 22,
    borderRadius: theme.radius.pill,
    borderWidth: 2,
    borderColor: theme.color.background,
    backgroundColor: theme.color.success,
  },
  warningBadge: { backgroundColor: theme.color.danger },
  preview: { flex: 1 },
}));
