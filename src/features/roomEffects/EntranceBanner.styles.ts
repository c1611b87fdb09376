import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  container: { alignSelf: 'flex-start', maxWidth: '100%', pointerEvents: 'none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    padding: theme.spacing.xxs,
    paddingEnd: theme.spacing.md,
    borderRadius: theme.radius.pill,
  },
  label: { flexShrink: 1 },
  particles: { position: 'absolute', top: -40, bottom: -16, start: -8, end: -56 },
}));
