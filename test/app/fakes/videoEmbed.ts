export function createVideoEmbed() {
  return {};
}
