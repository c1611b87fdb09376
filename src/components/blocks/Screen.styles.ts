import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.color.background },
  header: { minHeight: 60, paddingHorizontal: theme.spacing.md },
  backButton: { marginStart: -theme.spacing.xs, marginEnd: -theme.spacing.xxs },
  body: { flex: 1 },
  stickyFooter: { backgroundColor: theme.color.background },
  scrollContent: {
    flexGrow: 1,
    gap: theme.spacing.lg,
    padding: theme.spacing.md,
    paddingTop: theme.spacing.xs,
  },
  footer: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
}));
