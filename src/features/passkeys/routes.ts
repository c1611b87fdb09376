export interface PasskeysRoutes {
  Passkeys: undefined;
}
