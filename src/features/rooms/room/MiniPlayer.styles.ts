import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  player: {
    gap: 6,
    margin: theme.spacing.xs,
    padding: theme.spacing.xs,
    borderRadius: theme.radius.sheet,
    borderWidth: 1,
    borderColor: theme.color.border,
    backgroundColor: theme.roomTint,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.size.touchTarget,
    paddingStart: theme.spacing.xxs,
  },
}));
