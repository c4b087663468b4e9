/** A key without a handler does what it usually does. */
export interface KeyHandlers {
  /** Android's back button, or Escape. */
  back?: () => void;
  left?: () => void;
  right?: () => void;
}
