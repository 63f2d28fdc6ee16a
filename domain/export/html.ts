/** Markup that is safe to embed. Every string that `html` interpolates is escaped. */
export type Markup = { readonly markup: string };

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

const escapeText = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const renderContent = (content: Content): string => {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escapeText(String(content));
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
};

export const html = (literals: TemplateStringsArray, ...contents: Content[]): Markup => ({
  markup: literals.map((literal, index) => literal + renderContent(contents[index])).join(''),
});
