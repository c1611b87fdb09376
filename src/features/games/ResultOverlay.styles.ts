import { createStyles } from '../../theme';

export const useStyles = createStyles(theme => ({
  scrim: { backgroundColor: theme.color.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: theme.spacing.md },
  card: { borderRadius: theme.radius.sheet, paddingTop: theme.spacing.lg },
  confetti: { pointerEvents: 'none', overflow: 'hidden' },
  confettiPiece: { position: 'absolute', top: 0, width: 8, height: 14, borderRadius: 2 },
}));
