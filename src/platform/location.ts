export interface DeviceLocation {}
