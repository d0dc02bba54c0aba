export function WatchSyncCard(): null {
  return null;
}
