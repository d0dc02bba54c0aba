export function RequestProfileScreen(): null {
  return null;
}
