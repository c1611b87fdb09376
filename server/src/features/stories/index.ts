export { registerStories } from './register';
