export interface WebRtc {}
