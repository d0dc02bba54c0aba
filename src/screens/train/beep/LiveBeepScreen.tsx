export function LiveBeepScreen(): null {
  return null;
}
