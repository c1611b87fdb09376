export interface AdSlot {}
