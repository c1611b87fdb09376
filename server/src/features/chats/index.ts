export { registerChats } from './register';
