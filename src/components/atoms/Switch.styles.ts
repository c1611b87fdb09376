import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  track: {
    width: 52,
    height: 32,
    padding: 2,
    borderWidth: 2,
    borderColor: theme.color.textMuted,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surfaceRaised,
  },
  trackOn: { borderColor: theme.color.accent, backgroundColor: theme.color.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: theme.radius.pill,
    borderWidth: 4,
    borderColor: theme.color.surfaceRaised,
    backgroundColor: theme.color.textMuted,
  },
  thumbOn: { borderWidth: 0, backgroundColor: theme.color.onAccent },
}));
