import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  badge: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    padding: 7,
    borderRadius: theme.radius.pill,
    borderWidth: 3,
    borderColor: theme.color.background,
    backgroundColor: theme.color.accent,
  },
}));
