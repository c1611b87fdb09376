export { quizFeature } from './feature';
