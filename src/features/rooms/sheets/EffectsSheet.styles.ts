import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  grid: { flexWrap: 'wrap' },
  reaction: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: 56,
    justifyContent: 'center',
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.surfaceRaised,
  },
  emoji: { fontSize: 28, lineHeight: 36 },
  effect: { flexBasis: '45%' },
}));
