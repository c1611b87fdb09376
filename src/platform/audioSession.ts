export interface AudioSession {}
