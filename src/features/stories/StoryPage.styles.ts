import { StyleSheet } from 'react-native';

import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  screen: { flex: 1 },
  page: {
    flex: 1,
    borderRadius: theme.radius.card,
    overflow: 'hidden',
    backgroundColor: theme.color.surface,
  },
  centered: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.lg,
    pointerEvents: 'box-none',
  },
  textArea: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 88,
  },
  tapZones: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  previousZone: { flex: 1 },
  nextZone: { flex: 2 },
  shade: { position: 'absolute', top: 0, start: 0, end: 0, height: 120, pointerEvents: 'none' },
  header: {
    gap: theme.spacing.xxs,
    padding: theme.spacing.sm,
    paddingEnd: theme.spacing.xxs,
    pointerEvents: 'box-none',
  },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    minHeight: theme.size.touchTarget,
  },
  bars: { flexDirection: 'row', gap: 3, marginEnd: theme.spacing.xs },
  track: {
    flex: 1,
    height: 3,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: theme.color.glassBorder,
  },
  bar: { height: 3, backgroundColor: theme.color.onArt },
}));
