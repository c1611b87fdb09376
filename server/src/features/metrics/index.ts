export { registerMetrics } from './register';
