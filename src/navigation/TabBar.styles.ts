import { createStyles } from '../theme';

export const useStyles = createStyles(theme => ({
  container: { backgroundColor: theme.color.background },
  bar: {
    paddingTop: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: theme.color.border,
    backgroundColor: theme.color.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: theme.size.button },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  indicatorActive: { backgroundColor: theme.color.accentSoft },
  badge: { position: 'absolute', top: -4, end: 2 },
}));
