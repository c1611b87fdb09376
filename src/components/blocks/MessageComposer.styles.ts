import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  bar: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
  box: {
    flex: 1,
    minHeight: theme.size.touchTarget,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.size.touchTarget / 2,
    backgroundColor: theme.color.surfaceRaised,
  },
  boxOverArt: { backgroundColor: theme.color.glass },
  input: { flex: 1, maxHeight: 120, paddingVertical: 10 },
}));
