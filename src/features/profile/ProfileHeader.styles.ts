import { createStyles } from '../../theme';

export const COVER_HEIGHT = 132;
export const AVATAR_SIZE = 88;

export const useStyles = createStyles(theme => ({
  header: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.md },
  cover: {
    height: COVER_HEIGHT,
    alignItems: 'flex-end',
    padding: theme.spacing.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.color.surfaceRaised,
    overflow: 'hidden',
  },
  regionPill: { alignSelf: 'flex-end' },
  avatar: {
    marginTop: -AVATAR_SIZE * 0.6,
    marginBottom: theme.spacing.sm,
    padding: theme.spacing.xxs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.background,
  },
  identityLine: { flexWrap: 'wrap' },
  count: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: theme.size.touchTarget,
  },
  button: { flex: 1, paddingHorizontal: theme.spacing.xs },
}));
