export interface RoomsTables {}
