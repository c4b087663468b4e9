/** A phone gives an app no say in being closed. A browser does: see useUnloadWarning.web.ts. */
export function useUnloadWarning(_active: boolean): void {}
