export interface StoriesTables {}
