export { registerPasskeys } from './register';
