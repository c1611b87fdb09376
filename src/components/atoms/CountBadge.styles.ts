import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accent,
  },
}));
