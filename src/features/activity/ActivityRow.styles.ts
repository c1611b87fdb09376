import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  row: {
    paddingStart: theme.spacing.sm,
    paddingEnd: theme.spacing.md,
    borderStartWidth: theme.spacing.xxs,
    borderColor: 'transparent',
  },
  unread: { backgroundColor: theme.color.surface, borderColor: theme.color.accent },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  badge: {
    position: 'absolute',
    end: -6,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: theme.color.background,
  },
}));
