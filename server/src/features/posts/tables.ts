export interface PostsTables {}
