import escape from 'lodash/escape';

/** HTML that is inserted as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  return content === false ? '' : escape(String(content ?? ''));
}

/** A template tag that escapes every value except `Markup`, and skips false, null and undefined. */
export function html(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(strings.map((text, index) => text + serializeContent(values[index])).join(''));
}
