export function LiveRunScreen(): null {
  return null;
}
