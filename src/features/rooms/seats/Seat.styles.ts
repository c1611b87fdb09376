import { StyleSheet } from 'react-native';

import { addOpacity, createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: theme.spacing.sm },
  seat: { width: '25%', alignItems: 'center', gap: 10, paddingTop: 14, paddingBottom: 2 },
  emptyCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.color.glassBorder,
    backgroundColor: theme.color.glass,
  },
  disconnected: { opacity: 0.45 },
  video: { ...StyleSheet.absoluteFill, borderRadius: theme.radius.pill, overflow: 'hidden' },
  name: { maxWidth: '94%' },
  nameText: { flexShrink: 1, fontSize: 13 },
  badge: {
    position: 'absolute',
    bottom: -2,
    padding: 5,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surface,
  },
  forceMutedBadge: { backgroundColor: theme.color.live },
  lightBadge: { backgroundColor: theme.color.text },
  startBadge: { start: -4 },
  endBadge: { end: -4 },
  ring: {
    position: 'absolute',
    borderRadius: theme.radius.pill,
    borderWidth: 3,
    borderColor: theme.color.accent,
    boxShadow: `0 0 18px ${addOpacity(theme.color.accent, 0.7)}`,
  },
  ripple: {
    position: 'absolute',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accent,
  },
}));
