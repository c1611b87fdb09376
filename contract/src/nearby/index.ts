export * from '../geo';
export * from './errors';
export * from './routes';
