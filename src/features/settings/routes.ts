export interface SettingsRoutes {
  Settings: undefined;
  ThemeSettings: undefined;
  LanguageSettings: undefined;
  CommunityRules: undefined;
}
