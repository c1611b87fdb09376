import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  body: { flex: 1 },
  paused: { opacity: 0.55, pointerEvents: 'none' },
  stage: { flexGrow: 0, flexShrink: 1 },
  watch: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.xs },
  chat: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 88,
    justifyContent: 'flex-end',
    gap: theme.spacing.xxs,
    paddingHorizontal: theme.spacing.md,
  },
  status: {
    alignSelf: 'center',
    maxWidth: '92%',
    minHeight: 34,
    marginTop: theme.spacing.xxs,
    paddingHorizontal: theme.spacing.md,
  },
}));
