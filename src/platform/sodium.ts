export type { Sodium } from '@diwan/contract';
