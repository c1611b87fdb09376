import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    borderRadius: theme.radius.pill,
    paddingVertical: theme.spacing.xxs,
  },
  large: { minHeight: theme.size.button, paddingHorizontal: theme.spacing.lg },
  small: { minHeight: theme.size.touchTarget, paddingHorizontal: theme.spacing.md },
  label: { flexShrink: 1 },
}));
