export function RewardsHost() {
  return null;
}
