import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  list: {
    flexGrow: 0,
    maxHeight: 220,
    marginStart: -theme.spacing.xs,
    paddingStart: theme.spacing.xs,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: theme.spacing.xs,
    maxWidth: '88%',
    minHeight: theme.size.touchTarget,
    paddingVertical: 3,
  },
  bubble: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: 6,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.scrim,
  },
  text: { maxWidth: '100%' },
}));
