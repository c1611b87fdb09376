export interface AuthRoutes {
  Welcome: undefined;
  Email: undefined;
  Code: { email: string };
  ProfileSetup: undefined;
}
