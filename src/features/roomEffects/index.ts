export { EntranceBanner } from './EntranceBanner';
export { Entrances } from './Entrances';
export { EFFECT_ICONS } from './entranceStyles';
export { ParticleGlyph } from './ParticleGlyph';
export { FloatingReactions, SeatReactions } from './Reactions';
export { RoomBackdrop } from './RoomBackdrop';
export { EFFECT_PARTICLES, RoomEffectLayer } from './RoomEffectLayer';
export { useEffectProgress } from './useEffectProgress';
