export interface NearbyTables {
  locations: { userId: string; geohash: string; lat: number; lng: number; updatedAt: Date };
  locationVersions: { userId: string; version: number };
}
