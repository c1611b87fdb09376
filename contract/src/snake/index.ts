export * from './api';
export * from './errors';
export * from './grid';
export * from './rules';
export * from './scoring';
export * from './spawning';
export * from './state';
