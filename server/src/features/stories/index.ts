export { registerStories } from './register';
export { findReportableStory, setStoryHidden } from './service';
