import type { AppFeature } from '../../navigation/AppFeature';
import { StoriesRuntime } from './StoriesRuntime';
import { StoryComposerScreen } from './StoryComposerScreen';
import { StoryViewerScreen } from './StoryViewerScreen';

export const storiesFeature: AppFeature = {
  Runtime: StoriesRuntime,
  screens: {
    // The viewer's own swipe changes the author, so the system's back gesture is off.
    StoryViewer: {
      component: StoryViewerScreen,
      options: { animation: 'fade', gestureEnabled: false },
    },
    StoryComposer: { component: StoryComposerScreen, options: { animation: 'slide_from_bottom' } },
  },
};
