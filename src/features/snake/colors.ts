export const ARENA_COLORS = {
  outside: '#04211d',
  ground: '#0b3f36',
  groundLight: '#11594a',
  stripe: 'rgba(255, 255, 255, 0.028)',
  wall: '#ff8a5c',
  fruit: '#ff5468',
  fruitShade: '#c92a46',
  star: '#ffd45e',
  eye: '#ffffff',
  pupil: '#08241f',
} as const;

export const OWN_SNAKE_COLOR = '#7be495';
export const RIVAL_SNAKE_COLOR = '#ffb443';

const RIVAL_COLORS = [
  '#6cc3ff',
  RIVAL_SNAKE_COLOR,
  '#d59bff',
  '#ff8fb8',
  '#f4ecd8',
  '#8f9dff',
  '#ff8a5c',
  '#55e0e6',
  '#f2e35c',
  '#e86fe0',
  '#c9a27e',
  '#b4c4d0',
];

/** The viewer's snake is always the green one. */
export function getSnakeColor(slot: number, ownSlot: number): string {
  return slot === ownSlot ? OWN_SNAKE_COLOR : (RIVAL_COLORS[slot] ?? RIVAL_SNAKE_COLOR);
}
