/** Writes a handled error to the device log. Nothing leaves the device. */
export function reportError(message: string, error: unknown): void {
  console.warn(message, error);
}
