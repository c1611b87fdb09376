import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  backgrounds: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -theme.spacing.xxs },
  background: { width: '25%', aspectRatio: 0.7 },
  access: {
    flex: 1,
    gap: 2,
    padding: theme.spacing.sm,
    borderRadius: theme.radius.input,
    borderWidth: 1.5,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
  },
  accessSelected: { borderColor: theme.color.accent, backgroundColor: theme.color.accentSoft },
  accessLabel: { flexShrink: 1 },
}));
