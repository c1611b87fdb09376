import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  box: {
    minHeight: theme.size.button,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radius.input,
    borderWidth: 1.5,
    borderColor: theme.color.border,
    backgroundColor: theme.color.surface,
  },
  boxFocused: { borderColor: theme.color.accent },
  boxInvalid: { borderColor: theme.color.danger },
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: theme.spacing.sm },
  multilineInput: { minHeight: 96, textAlignVertical: 'top' },
}));
