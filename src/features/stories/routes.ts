export interface StoriesRoutes {
  /** Plays the stories of `authorIds` in that order, starting with `initialAuthorId`. */
  StoryViewer: { authorIds: string[]; initialAuthorId: string };
  StoryComposer: undefined;
}
