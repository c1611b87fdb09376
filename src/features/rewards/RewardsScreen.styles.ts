import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  spinButton: { width: '100%', maxWidth: 300 },
  odds: {
    paddingVertical: theme.spacing.xxs,
    borderRadius: theme.spacing.sm,
    backgroundColor: theme.color.surfaceRaised,
  },
  seeAllButton: { marginEnd: -theme.spacing.xs },
}));
