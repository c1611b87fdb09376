export function PasskeySignInButton(): null {
  return null;
}
