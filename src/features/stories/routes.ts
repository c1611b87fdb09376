export interface StoriesRoutes {}
