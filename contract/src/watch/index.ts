export * from './commands';
export * from './errors';
export * from './sync';
export * from './videoLinks';
