export interface KeysRoutes {
  Backup: undefined;
}
