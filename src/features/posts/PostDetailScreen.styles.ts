import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  summary: {
    minHeight: theme.size.touchTarget,
    paddingStart: theme.spacing.md,
    flexWrap: 'wrap',
    alignContent: 'center',
  },
  composer: { borderTopWidth: 1, borderColor: theme.color.border },
}));
