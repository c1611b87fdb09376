import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  checkbox: {
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: theme.color.textMuted,
  },
  checkboxChecked: { borderColor: theme.color.accent, backgroundColor: theme.color.accent },
  openMatch: { borderColor: theme.color.accent },
  openMatchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    padding: theme.spacing.sm,
  },
  lobby: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: theme.spacing.md,
    padding: theme.spacing.md,
  },
  lobbySeat: {
    minHeight: 132,
    borderRadius: theme.radius.card,
    borderWidth: 2,
    backgroundColor: theme.color.scrim,
  },
  emptySeat: { borderStyle: 'dashed', borderColor: theme.color.glassBorder },
  seatStatus: { alignSelf: 'center' },
  avatarRing: { padding: 2, borderWidth: 2, borderRadius: theme.radius.pill },
}));
