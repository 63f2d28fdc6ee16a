type Resource = { readonly [key: string]: string | Resource };

/** Flattens `resource` to pairs of a dotted key and its text. */
export const listTexts = (resource: Resource, prefix = ''): [key: string, text: string][] =>
  Object.entries(resource).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
