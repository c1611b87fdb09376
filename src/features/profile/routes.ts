export interface ProfileRoutes {
  Profile: { userId: string };
  EditProfile: undefined;
}
