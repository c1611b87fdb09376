import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  tile: {
    flex: 1,
    minHeight: 176,
    justifyContent: 'flex-end',
    padding: theme.spacing.sm,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
  },
  ludoArt: {
    position: 'absolute',
    top: theme.spacing.md,
    end: theme.spacing.md,
    transform: [{ rotate: theme.isRtl ? '-10deg' : '10deg' }],
  },
  playButton: { paddingHorizontal: theme.spacing.lg },
}));
