export { settingsFeature } from './feature';
export { CommunityRulesScreen } from './CommunityRulesScreen';
