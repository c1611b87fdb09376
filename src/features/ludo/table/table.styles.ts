import { createStyles } from '../../../theme';
import { BOARD_COLORS } from '../colors';

export const FRAME_WIDTH = 6;
export const PANEL_HEIGHT = 52;
export const TARGET_SIZE = 44;

export const useStyles = createStyles(theme => ({
  area: { alignItems: 'center', justifyContent: 'center', gap: theme.spacing.xs },
  frame: {
    padding: FRAME_WIDTH - 2,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: BOARD_COLORS.frameEdge,
    backgroundColor: BOARD_COLORS.frame,
  },
  squares: { borderRadius: 8, overflow: 'hidden' },
  piece: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    inset: -2,
    borderRadius: theme.radius.pill,
    borderWidth: 2.5,
    borderColor: BOARD_COLORS.pip,
    backgroundColor: BOARD_COLORS.white,
  },
  destination: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: theme.radius.pill,
    pointerEvents: 'none',
  },
  target: { position: 'absolute' },
  panelSlot: { width: '47%', height: PANEL_HEIGHT },
  panel: {
    flex: 1,
    paddingHorizontal: theme.spacing.xs,
    borderWidth: 1.5,
    borderRadius: theme.radius.input,
    borderColor: theme.color.glass,
    backgroundColor: theme.color.scrim,
    overflow: 'hidden',
  },
  timer: { position: 'absolute', inset: 0, transformOrigin: 'left' },
  turnBar: {
    minHeight: 84,
    marginHorizontal: theme.spacing.xs,
    marginVertical: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderWidth: 1.5,
    borderRadius: theme.radius.sheet,
    borderColor: theme.color.glass,
    backgroundColor: theme.color.scrim,
  },
  hidden: { opacity: 0 },
  ownTurnBar: { borderColor: theme.color.gold },
  rollButton: { position: 'absolute', inset: 0 },
}));
