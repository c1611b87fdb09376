import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  lane: {
    position: 'absolute',
    end: theme.spacing.xs,
    bottom: 0,
    width: 64,
    height: 260,
    pointerEvents: 'none',
  },
  floating: { position: 'absolute', bottom: 0, start: 14 },
  onSeat: { position: 'absolute', top: -14, end: -14, pointerEvents: 'none' },
  emoji: { fontSize: 30, lineHeight: 38 },
}));
