export interface SnakeTables {}
