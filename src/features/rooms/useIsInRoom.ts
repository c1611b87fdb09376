export function useIsInRoom(): boolean {
  return false;
}
