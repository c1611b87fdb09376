import { createStyles } from '../../../theme';
import { ARENA_COLORS } from '../colors';

export const WALL_WIDTH = 5;
export const NAME_WIDTH = 110;

export const useStyles = createStyles(theme => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: ARENA_COLORS.outside },
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  ground: {
    position: 'absolute',
    inset: -WALL_WIDTH,
    borderWidth: WALL_WIDTH,
    borderRadius: 2 * WALL_WIDTH,
    borderColor: ARENA_COLORS.wall,
    backgroundColor: ARENA_COLORS.ground,
  },
  stripe: { position: 'absolute', backgroundColor: ARENA_COLORS.stripe },
  segment: { position: 'absolute', borderRadius: theme.radius.pill },
  name: { position: 'absolute', width: NAME_WIDTH },
  nameText: {
    textShadowColor: ARENA_COLORS.outside,
    textShadowRadius: 3,
    textShadowOffset: { width: 0, height: 1 },
  },
  crashRing: { position: 'absolute', borderWidth: 4, borderRadius: theme.radius.pill },
  overlay: { position: 'absolute', inset: theme.spacing.xs, pointerEvents: 'none' },
  panel: {
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.scrim,
  },
  ranking: { width: 140 },
  rankingDot: { width: 10, height: 10, borderRadius: 5 },
  rankingName: { flex: 1 },
  hint: { alignSelf: 'center', marginTop: 'auto' },
  pad: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
  padButton: { flex: 1, width: 'auto' },
  statistic: { borderRadius: theme.radius.input, backgroundColor: theme.color.surfaceRaised },
}));
