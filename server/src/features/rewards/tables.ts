export interface RewardsTables {}
