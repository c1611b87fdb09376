import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radius.pill },
  badge: { position: 'absolute', top: -2, end: -2 },
}));
