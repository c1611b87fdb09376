import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  row: { minHeight: theme.size.touchTarget },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: theme.color.border },
  bar: { height: 4, backgroundColor: theme.color.accent },
}));
