import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  placeholder: { borderRadius: theme.radius.pill, backgroundColor: theme.color.surfaceRaised },
}));
