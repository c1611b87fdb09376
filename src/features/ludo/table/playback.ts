import {
  LUDO_PROGRESS,
  setLudoProgress,
  type LudoMove,
  type LudoPosition,
  type LudoStep,
} from '@diwan/contract';

import type { GameSound } from '../../games';

export const STEP_DURATION_MS = 150;
const TUMBLE_DURATION_MS = 480;
const ROLL_PAUSE_MS = 280;
const NOTICE_DURATION_MS = 750;
/** A client that is this far behind, after time in the background, jumps to the present. */
const MAX_QUEUED_FRAME_COUNT = 30;

/** One picture of an animation. Tokens and the dice animate from one frame to the next. */
export interface Frame {
  tokens: number[][];
  seat: number;
  diceValue: number | null;
  durationMs: number;
  isRolling?: boolean;
  sound?: GameSound;
  notice?: 'noMove' | 'thirdSix' | 'capture' | 'home';
}

export interface Playback {
  /** The server's newest position, which shows once `frames` is empty. */
  position: LudoPosition;
  frames: Frame[];
  lastDiceValue: number | null;
  /** On the device's clock. */
  deadlineMs: number;
}

export interface PositionArrival {
  position: LudoPosition;
  steps: LudoStep[];
  nowMs: number;
}

type Picture = Pick<Frame, 'tokens' | 'diceValue'>;

function buildMoveFrames({ tokens, diceValue }: Picture, move: LudoMove): Frame[] {
  const { seat, from, to, captures } = move;
  const frames = Array.from({ length: to - from }, (_unused, index): Frame => ({
    tokens: setLudoProgress(tokens, move, from + index + 1),
    seat,
    diceValue,
    durationMs: STEP_DURATION_MS,
    sound: 'step',
  }));
  if (captures.length === 0 && to !== LUDO_PROGRESS.finish) return frames;

  const notice = captures.length > 0 ? 'capture' : 'home';
  const finalTokens = captures.reduce(
    (current, capture) => setLudoProgress(current, capture, LUDO_PROGRESS.yard),
    setLudoProgress(tokens, move, to),
  );
  return [
    ...frames,
    { tokens: finalTokens, seat, diceValue, durationMs: NOTICE_DURATION_MS, sound: notice, notice },
  ];
}

function buildStepFrames(picture: Picture, step: LudoStep): Frame[] {
  if (step.type === 'move') return buildMoveFrames(picture, step);
  const rolled = { tokens: picture.tokens, seat: step.seat, diceValue: step.value };
  return [
    { ...rolled, durationMs: TUMBLE_DURATION_MS, isRolling: true, sound: 'dice' },
    step.outcome === 'move'
      ? { ...rolled, durationMs: ROLL_PAUSE_MS }
      : { ...rolled, durationMs: NOTICE_DURATION_MS, notice: step.outcome },
  ];
}

export function createPlayback(position: LudoPosition, nowMs: number): Playback {
  return {
    position,
    frames: [],
    lastDiceValue: position.board.dice,
    deadlineMs: nowMs + position.turnRemainingMs,
  };
}

/** Queues the animation of the next version, jumps over a gap, and ignores an older version. */
export function receivePosition(
  playback: Playback,
  { position, steps, nowMs }: PositionArrival,
): Playback {
  const versionGap = position.version - playback.position.version;
  if (versionGap < 0) return playback;
  const next = createPlayback(position, nowMs);
  if (versionGap === 0) return { ...playback, deadlineMs: next.deadlineMs };
  if (versionGap > 1 || playback.frames.length > MAX_QUEUED_FRAME_COUNT) return next;

  const picture = { tokens: playback.position.board.tokens, diceValue: playback.lastDiceValue };
  const frames = steps.reduce<Frame[]>(
    (built, step) => [...built, ...buildStepFrames(built.at(-1) ?? picture, step)],
    [],
  );
  return {
    ...next,
    frames: [...playback.frames, ...frames],
    lastDiceValue: (frames.at(-1) ?? picture).diceValue,
  };
}
