export { BoardArea, UNMIRRORED_STYLE } from './BoardArea';
export { ResultOverlay } from './ResultOverlay';
export { SoundButton } from './SoundButton';
export { playGameSound, type GameSound } from './sounds';
export { buildStarPoints } from './starPoints';
