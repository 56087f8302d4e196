export function serverAddress(): string {
  return window.location.origin;
}
