export { registerWatch } from './register';
