export type PolicyPage = 'rules' | 'privacyNotice';

export interface SettingsRoutes {
  Settings: undefined;
  ThemeSettings: undefined;
  LanguageSettings: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  /** Also holds the privacy notice, so that both can be read before sign-in. */
  CommunityRules: { page: PolicyPage } | undefined;
}
