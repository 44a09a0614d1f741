import escapeHtml from 'escape-html';

/** Markup that is already safe, which `markup` therefore leaves as it is. */
export class Markup {
  readonly text: string;
  constructor(text: string) {
    this.text = text;
  }
}

type Part = string | number | bigint | Markup | Part[];

/** XML cannot hold control characters even as entities. */
export function escapeMarkup(text: string): string {
  return escapeHtml(text.replace(/[^\P{Cc}\t\n\r]|[\ufffe\uffff]/gu, ''));
}

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  return part instanceof Markup ? part.text : escapeMarkup(String(part));
}

/** A template for HTML and XML in which every value stays text. */
export function markup(strings: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: strings }, ...parts.map(render)));
}
