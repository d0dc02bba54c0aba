export function RunSetupScreen(): null {
  return null;
}
