export interface NearbyRoutes {
  Nearby: undefined;
}
