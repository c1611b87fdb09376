export { getArenaHost } from './ArenaHost';
export { registerSnake } from './register';
export { recordSnakeScore } from './scores';
