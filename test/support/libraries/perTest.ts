/** One object, whose fields go back to what `fresh` gives after each test. */
export function perTest<State extends object>(fresh: () => State): State {
  const state = fresh();
  afterEach(() => {
    Object.assign(state, fresh());
  });
  return state;
}
