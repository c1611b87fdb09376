export * from './commands';
export * from './errors';
export * from './events';
export * from './routes';
export * from './rules';
export * from './schemas';
