import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  toolbar: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
  audience: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: theme.size.touchTarget,
    marginEnd: 'auto',
    paddingStart: theme.spacing.xs,
    paddingEnd: 14,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.scrim,
  },
  hands: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: theme.size.touchTarget,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.scrim,
  },
  handsWaiting: { backgroundColor: theme.color.accent },
  watch: { flexShrink: 1, paddingHorizontal: theme.spacing.sm },
  notice: {
    marginHorizontal: theme.spacing.md,
    marginBottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.scrim,
  },
  noticeText: { flex: 1 },
}));
