/** Joins the non-empty `parts` with a middle dot: `Lap · 100 m`. */
export const joinDetails = (
  ...parts: (string | false | null | undefined)[]
): string => parts.filter(Boolean).join(' · ');
