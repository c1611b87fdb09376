import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  row: {
    paddingStart: theme.spacing.md,
    paddingEnd: theme.spacing.xxs,
    paddingVertical: theme.spacing.xs,
  },
  avatar: {
    width: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { paddingTop: theme.spacing.xxs },
}));
