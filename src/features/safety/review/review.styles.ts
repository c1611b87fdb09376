import { createStyles } from '../../../theme';

export const useStyles = createStyles(theme => ({
  controls: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.sm },
  card: { marginHorizontal: theme.spacing.md, marginBottom: theme.spacing.sm },
  wrap: { flexWrap: 'wrap' },
  age: { marginStart: 'auto' },
  quote: { borderRadius: theme.radius.input, backgroundColor: theme.color.surfaceRaised },
  attachments: {
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: theme.color.textMuted,
  },
  photoButton: { flex: 1, maxWidth: 160 },
  photo: {
    aspectRatio: 1,
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.surfaceRaised,
  },
  action: { flexGrow: 1 },
  entry: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.sm },
  entryIcon: {
    padding: theme.spacing.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.accentSoft,
  },
}));
