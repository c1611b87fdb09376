import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  thumbnail: { width: 44, height: 44, borderRadius: 14, overflow: 'hidden' },
  presenceDot: { width: 7, height: 7, borderRadius: 4, backgroundColor: theme.color.success },
  body: { flex: 1, overflow: 'hidden', borderTopWidth: 1, borderColor: theme.color.border },
  slowMode: { paddingTop: theme.spacing.xs, paddingHorizontal: theme.spacing.md },
}));
