import { createStyles } from '../../theme';

export const AVATAR_SIZE = 58;
const RING_SIZE = 68;
const ITEM_WIDTH = 76;

export const useStyles = createStyles(theme => ({
  strip: {
    paddingHorizontal: theme.spacing.sm,
    paddingTop: theme.spacing.xxs,
    paddingBottom: theme.spacing.sm,
  },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: theme.spacing.xxs },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
  },
  none: {},
  seen: { borderWidth: 2, borderColor: theme.color.border },
  unseen: { borderWidth: 3, borderColor: theme.color.accent },
  name: { maxWidth: ITEM_WIDTH - theme.spacing.xxs },
  addBadge: {
    position: 'absolute',
    end: -2,
    bottom: -2,
    padding: 3,
    borderWidth: 2,
    borderRadius: theme.radius.pill,
    borderColor: theme.color.background,
    backgroundColor: theme.color.accent,
  },
  addTile: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: AVATAR_SIZE / 2,
    backgroundColor: theme.color.accentSoft,
  },
  queuedStory: {
    paddingStart: theme.spacing.md,
    paddingEnd: theme.spacing.xs,
    paddingBottom: theme.spacing.sm,
  },
  thumbnail: { width: 36, height: 52, borderRadius: theme.spacing.xs, overflow: 'hidden' },
}));
