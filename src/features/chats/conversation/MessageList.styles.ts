import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  list: { flex: 1 },
  content: { paddingVertical: theme.spacing.xs },
  emptyContent: { flexGrow: 1, justifyContent: 'center' },
  ownSkeleton: { alignSelf: 'flex-end' },
  jumpButton: { position: 'absolute', end: theme.spacing.md, bottom: theme.spacing.xs },
}));
