export function TestSetupScreen(): null {
  return null;
}
