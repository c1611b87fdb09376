export interface ActivityRoutes {
  Activity: undefined;
}
