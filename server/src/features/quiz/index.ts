export { registerQuiz } from './register';
