import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    paddingStart: theme.spacing.sm,
  },
  button: { flex: 1, paddingHorizontal: theme.spacing.sm },
}));
