export { registerLudo } from './register';
