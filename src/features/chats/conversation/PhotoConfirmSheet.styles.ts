import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  photo: {
    flex: 1,
    height: 220,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.surfaceRaised,
  },
}));
