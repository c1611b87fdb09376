import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  track: {
    padding: 3,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surfaceRaised,
  },
  segment: {
    flex: 1,
    minHeight: theme.size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.pill,
  },
  segmentSelected: { backgroundColor: theme.isDark ? theme.color.border : theme.color.surface },
}));
