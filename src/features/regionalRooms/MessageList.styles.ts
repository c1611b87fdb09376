import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  // A fixed height, so that the spinner's arrival does not move the lines.
  header: { height: 76, justifyContent: 'center', paddingHorizontal: theme.spacing.xl },
  day: { alignSelf: 'center', marginVertical: theme.spacing.xs },
  jumpButton: { position: 'absolute', bottom: theme.spacing.xs, alignSelf: 'center' },
}));
