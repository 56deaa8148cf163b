/** HTML that is safe as it stands. Only `markup` makes it. */
class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | Markup[] | string | number | null | undefined | false;

function render(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === 0 || part ? String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`) : '';
}

/** A template whose every value is escaped, unless it is itself markup. */
export const markup = (template: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(template.map((text, index) => text + render(parts[index])).join(''));
