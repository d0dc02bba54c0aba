export function TargetLibraryScreen(): null {
  return null;
}
