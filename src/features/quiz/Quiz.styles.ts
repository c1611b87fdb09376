import { addOpacity, createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  fill: { flexGrow: 1 },
  wrap: { flexWrap: 'wrap' },
  panel: {
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.color.glassBorder,
    backgroundColor: theme.color.scrim,
  },
  step: { flex: 1, height: 5, borderRadius: 3, backgroundColor: theme.color.glassBorder },
  currentStep: { backgroundColor: theme.color.onArt },
  correctStep: { backgroundColor: theme.color.success },
  wrongStep: { backgroundColor: theme.color.danger },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    minHeight: theme.size.button,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radius.input,
    borderWidth: 1.5,
    borderColor: theme.color.glassBorder,
    backgroundColor: addOpacity(theme.color.surface, 0.9),
  },
  pressedOption: { borderColor: theme.color.accent, backgroundColor: theme.color.accentSoft },
  correctOption: { borderColor: theme.color.success, backgroundColor: theme.color.success },
  wrongOption: { borderColor: theme.color.danger, backgroundColor: theme.color.danger },
  optionText: { flex: 1 },
  // Reserved before the answer, so that the options do not move under the player's finger.
  feedbackArea: { minHeight: 164 },
  topicRow: { minHeight: 48 },
  timer: { width: 48, height: 48, justifyContent: 'center' },
  raisedStar: { marginBottom: theme.spacing.md },
}));
