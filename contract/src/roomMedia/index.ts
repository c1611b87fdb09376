export * from './errors';
export * from './signalling';
