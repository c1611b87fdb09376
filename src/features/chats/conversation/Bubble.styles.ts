import { createStyles } from '../../../theme';

const TAIL_RADIUS = 6;

export const useStyles = createStyles(theme => ({
  bubble: { maxWidth: '84%', borderRadius: theme.radius.card, overflow: 'hidden' },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: TAIL_RADIUS,
    borderWidth: theme.isDark ? 0 : 1,
    borderColor: theme.color.border,
  },
  outgoing: { alignSelf: 'flex-end', borderBottomEndRadius: TAIL_RADIUS },
  placeholder: { borderWidth: 1, borderColor: theme.color.border },
  // The time follows a short text on its line, and wraps below a long one.
  textContent: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.spacing.xs,
    minHeight: theme.size.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  placeholderText: { flexShrink: 1 },
  stamp: { paddingBottom: 1 },
  photo: { alignItems: 'center', justifyContent: 'center', gap: theme.spacing.xs },
  photoStamp: {
    position: 'absolute',
    end: theme.spacing.xs,
    bottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xs,
    paddingVertical: 2,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.scrim,
  },
  voice: { width: 236, paddingStart: theme.spacing.xs, paddingEnd: 14, paddingVertical: 6 },
  voiceTrack: { flex: 1, minHeight: theme.size.touchTarget },
  voiceTrackContent: { pointerEvents: 'none' },
  voiceWaveform: { height: 28 },
}));
