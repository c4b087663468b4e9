/** A phone has no address bar, so the returned function does nothing. */
export function useRestoreUrl(): () => void {
  return () => {};
}
