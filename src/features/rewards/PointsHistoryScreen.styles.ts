import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  summary: { margin: theme.spacing.md, marginTop: theme.spacing.xs },
  capTrack: {
    height: 8,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accentSoft,
    overflow: 'hidden',
  },
  capFill: { height: '100%', borderRadius: theme.radius.pill, backgroundColor: theme.color.accent },
  entry: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
  entryIcon: {
    padding: 11,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accentSoft,
  },
}));
