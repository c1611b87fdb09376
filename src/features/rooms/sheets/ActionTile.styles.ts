import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.surfaceRaised,
  },
}));
