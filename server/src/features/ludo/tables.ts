export interface LudoTables {}
