export { registerPush } from './register';
