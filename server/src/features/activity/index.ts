export { registerActivity } from './register';
