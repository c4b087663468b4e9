const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

export interface Markup {
  readonly source: string;
}

type Part = string | number | Markup | readonly Markup[] | false | null;

function sourceOf(part: Part | undefined): string {
  if (typeof part === 'string' || typeof part === 'number') {
    return String(part).replace(/[&<>"']/g, sign => ENTITIES[sign] ?? '');
  }
  if (!part) {
    return '';
  }
  return 'source' in part ? part.source : part.map(sourceOf).join('');
}

/** A template that escapes every value but other markup, so that no name can be forgotten. */
export const markup = (
  texts: TemplateStringsArray,
  ...parts: Part[]
): Markup => ({
  source: texts.reduce(
    (source, text, index) => source + sourceOf(parts[index - 1]) + text,
  ),
});

/** The user's own words, set apart so that a right-to-left name cannot reorder what is around it. */
export const typed = (text: string): Markup => markup`<bdi>${text}</bdi>`;
