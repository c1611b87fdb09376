import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  track: {
    width: 52,
    height: 32,
    padding: 3,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.textMuted,
  },
  trackOn: { backgroundColor: theme.color.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surface,
  },
}));
