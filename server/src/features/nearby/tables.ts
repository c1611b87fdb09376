export interface NearbyTables {}
