import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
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
