export interface SnakeRoutes {
  SnakeArena: undefined;
}
