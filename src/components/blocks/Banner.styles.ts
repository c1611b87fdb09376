import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  banner: {
    minHeight: 36,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xxs,
    backgroundColor: theme.color.surfaceRaised,
  },
  message: { flexShrink: 1 },
}));
