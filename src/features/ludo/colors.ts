export interface SeatColors {
  main: string;
  shade: string;
  tint: string;
}

const RED: SeatColors = { main: '#e5364d', shade: '#9e1830', tint: '#ff8794' };
const SEAT_COLORS: SeatColors[] = [
  RED,
  { main: '#2fa866', shade: '#146b3c', tint: '#7fe0a8' },
  { main: '#f9b616', shade: '#a86c00', tint: '#ffe07d' },
  { main: '#2b8cf0', shade: '#11539e', tint: '#8cc5ff' },
];

export const BOARD_COLORS = {
  square: '#fffaf0',
  cream: '#fff1d6',
  line: '#dcc9a3',
  star: '#c9a65c',
  frame: '#5b3218',
  frameEdge: '#c9924a',
  sun: '#ffd45e',
  pip: '#2a1a12',
  white: '#ffffff',
  shadow: 'rgba(0, 0, 0, 0.3)',
} as const;

export function getSeatColors(seat: number): SeatColors {
  return SEAT_COLORS[seat] ?? RED;
}
