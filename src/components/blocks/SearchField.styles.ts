import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  box: {
    minHeight: theme.size.touchTarget,
    paddingStart: theme.spacing.md,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surfaceRaised,
  },
  input: { flex: 1, alignSelf: 'stretch' },
}));
