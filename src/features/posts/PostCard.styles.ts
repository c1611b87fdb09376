import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  card: {
    marginBottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xxs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
  },
  header: { marginEnd: -theme.spacing.sm },
  actions: { marginHorizontal: -theme.spacing.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: 72,
    minHeight: theme.size.touchTarget,
    paddingHorizontal: theme.spacing.sm,
  },
  share: { marginStart: 'auto' },
  queuedContent: { paddingBottom: theme.spacing.sm },
  skeletonBody: { paddingVertical: theme.spacing.sm },
}));
