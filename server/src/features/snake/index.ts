export { registerSnake } from './register';
