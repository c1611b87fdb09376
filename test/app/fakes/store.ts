export function createStore() {
  return {};
}
