/** The first letters of the first and the last word. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}
