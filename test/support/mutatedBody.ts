import fc from 'fast-check';

type Path = string[];

const unexpectedValue = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
  fc.constantFrom<unknown>(
    undefined,
    null,
    '',
    'Infinity',
    '\u0000',
    'a\u0000b',
    '\ud800',
    'a\ud800',
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    [],
    [null],
    [[]],
    {},
    {toString: 1},
    {constructor: 1},
    {length: 1e9},
  ),
);

/** The path of every value in `json`, starting with the empty path of the root. */
export function listPaths(json: unknown): Path[] {
  const entries = typeof json === 'object' && json ? Object.entries(json) : [];
  const childPaths = entries.flatMap(([key, child]) =>
    listPaths(child).map(path => [key, ...path]),
  );
  return [[], ...childPaths];
}

function replaceAtPath(json: unknown, path: Path, value: unknown): unknown {
  if (path.length === 0) {
    return value;
  }
  const [key, ...childPath] = path;
  return Object.assign(Array.isArray(json) ? [] : {}, json, {
    [key]: replaceAtPath(Object(json)[key], childPath, value),
  });
}

/** A fast-check arbitrary of a new `createBody()` with one value replaced by an unexpected one. */
export const createMutatedBodyArbitrary = (createBody: () => object) =>
  fc
    .tuple(fc.constantFrom(...listPaths(createBody())), unexpectedValue)
    .map(([path, value]) => replaceAtPath(createBody(), path, value));
