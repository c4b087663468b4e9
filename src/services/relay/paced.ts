const INTERVAL_MS = 1000;

/**
 * Gives a function that asks for `run`: soon, but at most once a second, and always after the
 * last request. It never runs inside its caller, so it can neither slow nor break the recorder.
 */
export function paced(run: () => void): () => void {
  let resting = false;
  let wanted = false;

  function runIfWanted(): void {
    resting = wanted;
    if (wanted) {
      wanted = false;
      setTimeout(runIfWanted, INTERVAL_MS);
      run();
    }
  }

  return () => {
    wanted = true;
    if (!resting) {
      resting = true;
      void Promise.resolve().then(runIfWanted);
    }
  };
}
