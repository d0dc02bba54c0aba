export type WatchServices = object;

export function createWatchServices(): WatchServices {
  return {};
}
