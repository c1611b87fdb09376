export interface PasskeysTables {}
