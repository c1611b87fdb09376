import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  note: { borderRadius: theme.radius.input, backgroundColor: theme.color.accentSoft },
}));
