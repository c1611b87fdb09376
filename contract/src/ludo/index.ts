export * from './api';
export * from './board';
export * from './chooseLudoMove';
export * from './errors';
export * from './rules';
