export { registerPosts } from './register';
