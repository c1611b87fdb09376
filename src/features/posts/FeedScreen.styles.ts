import { createStyles } from '../../theme';

export const COMPOSE_BUTTON_SIZE = 56;

const SHADOW = '0 4px 14px rgba(0, 0, 0, 0.24)';

export const useStyles = createStyles(theme => ({
  content: { paddingBottom: COMPOSE_BUTTON_SIZE + theme.spacing.xl },
  composeButton: {
    position: 'absolute',
    end: theme.spacing.md,
    bottom: theme.spacing.md,
    boxShadow: SHADOW,
  },
  pillRow: {
    position: 'absolute',
    top: theme.spacing.xs,
    start: 0,
    end: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: { boxShadow: SHADOW },
}));
