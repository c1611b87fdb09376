import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  tiles: { flexWrap: 'wrap' },
  halfTile: { flexBasis: '45%', minHeight: 64 },
  quote: {
    padding: theme.spacing.sm,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.surfaceRaised,
  },
}));
