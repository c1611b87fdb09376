import { createStyles } from '../../theme';

const TAIL_RADIUS = 6;

export const useStyles = createStyles(theme => ({
  row: { paddingVertical: theme.spacing.xxs, paddingStart: theme.spacing.sm },
  ownRow: { justifyContent: 'flex-end', paddingStart: '24%', paddingEnd: theme.spacing.md },
  avatar: {
    width: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: 6,
  },
  bubble: {
    flexShrink: 1,
    minHeight: theme.size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.card,
  },
  otherBubble: {
    borderTopStartRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
  },
  ownBubble: { borderBottomEndRadius: TAIL_RADIUS, backgroundColor: theme.color.accent },
  menuButton: { alignSelf: 'center' },
}));
