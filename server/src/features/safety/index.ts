export { registerSafety } from './register';
