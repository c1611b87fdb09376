export interface ChatsTables {}
