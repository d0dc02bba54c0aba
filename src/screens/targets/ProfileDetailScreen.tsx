export function ProfileDetailScreen(): null {
  return null;
}
