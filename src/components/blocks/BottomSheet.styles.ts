import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  background: {
    borderTopStartRadius: theme.radius.sheet,
    borderTopEndRadius: theme.radius.sheet,
    backgroundColor: theme.color.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: theme.spacing.sm,
    borderRadius: 2,
    backgroundColor: theme.color.border,
  },
  content: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    paddingTop: theme.spacing.xs,
  },
  tallContent: { flex: 1 },
}));
