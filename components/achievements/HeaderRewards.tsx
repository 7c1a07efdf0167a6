export function HeaderRewards() {
  return null;
}
