export interface VideoEmbed {}
