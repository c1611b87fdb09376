import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  card: {
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
    overflow: 'hidden',
  },
}));
