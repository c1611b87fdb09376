import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  row: { paddingHorizontal: theme.spacing.md },
  flush: { paddingStart: theme.spacing.xs, paddingEnd: 0 },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
}));
