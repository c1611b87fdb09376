import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  row: { paddingHorizontal: theme.spacing.md, paddingTop: theme.spacing.xxs },
  firstOfGroup: { paddingTop: 10 },
  separator: { alignSelf: 'center', marginTop: theme.spacing.xxs, marginBottom: theme.spacing.sm },
  day: {
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xxs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.surface,
  },
  notice: { paddingTop: theme.spacing.xxs },
  noticeText: { flexShrink: 1 },
  retry: { alignSelf: 'flex-end', minHeight: theme.size.touchTarget, maxWidth: '100%' },
}));
