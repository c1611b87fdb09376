export { storiesFeature } from './feature';
export { StoryStrip } from './StoryStrip';
