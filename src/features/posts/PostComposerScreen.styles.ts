import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  input: {
    flex: 1,
    minHeight: 96,
    fontSize: 18,
    marginHorizontal: theme.spacing.md,
    textAlignVertical: 'top',
  },
  author: { paddingHorizontal: theme.spacing.xs },
  photos: { paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
  photoCell: { flex: 1, aspectRatio: 1 },
  photo: { flex: 1, borderRadius: theme.radius.input, backgroundColor: theme.color.surfaceRaised },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignItems: 'flex-end',
    padding: theme.spacing.xxs,
  },
  removeIcon: {
    padding: theme.spacing.xxs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.scrim,
  },
  toolbar: {
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderTopWidth: 1,
    borderColor: theme.color.border,
  },
}));
