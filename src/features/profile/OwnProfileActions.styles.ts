import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  tile: { flex: 1 },
  card: { flexGrow: 1, paddingHorizontal: theme.spacing.xxs, paddingVertical: theme.spacing.sm },
}));
