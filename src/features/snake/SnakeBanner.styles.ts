import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  banner: {
    minHeight: 190,
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
  },
  art: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    transform: [{ scaleX: theme.isRtl ? -1 : 1 }],
  },
}));
