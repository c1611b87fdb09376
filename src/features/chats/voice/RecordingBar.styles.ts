import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  // Covers the composer except for the record button, which must stay mounted under the finger.
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: theme.spacing.md,
    end: theme.spacing.md + theme.size.touchTarget + theme.spacing.xs,
    backgroundColor: theme.color.background,
  },
  status: {
    minHeight: theme.size.touchTarget,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surfaceRaised,
  },
  duration: { minWidth: 34 },
  hint: { flexShrink: 1 },
}));
