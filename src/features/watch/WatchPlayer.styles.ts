import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  card: {
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.color.glassBorder,
    backgroundColor: theme.color.background,
  },
  stage: { width: '100%', backgroundColor: 'black' },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: theme.spacing.sm,
    gap: theme.spacing.xs,
  },
  bar: { minHeight: theme.size.touchTarget, paddingHorizontal: theme.spacing.xxs },
  status: { paddingStart: theme.spacing.xs },
  // Time runs from left to right in every language.
  timeline: { direction: 'ltr', paddingHorizontal: theme.spacing.xxs },
  timelineText: { paddingHorizontal: theme.spacing.xxs },
  time: { fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: theme.size.touchTarget },
  track: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: theme.color.glass,
  },
  trackFill: { height: '100%', backgroundColor: theme.color.accent },
}));
