import { normalizeSearchText } from '../../utils/normalizeSearchText';

export type JsonObject = Record<string, unknown>;

export const isJsonObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const toJsonObject = (value: unknown): JsonObject => (isJsonObject(value) ? value : {});

/** Exporters write a single item with or without an array around it. */
export const toList = (value: unknown): unknown[] => {
  if (value === undefined || value === null) return [];
  return Array.isArray(value) ? value : [value];
};

export const toText = (value: unknown): string => {
  if (value === undefined || value === null) return '';
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
};

/** "Egg-white", "egg_white" and "EggWhite" all give "eggwhite". */
export const toKey = (value: unknown): string => normalizeSearchText(toText(value)).replace(/[\s_\-/]+/g, '');

/** Returns a function that finds the result whose space-separated keys include `toKey(value)`. */
export const createLookup = <Result extends string>(keysByResult: Partial<Record<Result, string>>) => {
  const results = new Map<string, Result>();
  for (const [result, keys] of Object.entries(keysByResult) as [Result, string][]) {
    for (const key of keys.split(' ')) results.set(key, result);
  }
  return (value: unknown): Result | undefined => results.get(toKey(value));
};

const findBoolean = createLookup({
  true: 'true 1 yes y x wahr ja verdadero si',
  false: 'false 0 no n falsch nein falso',
});

/** A missing value is false. Returns null for text that is no boolean. */
export const parseFlag = (value: unknown): boolean | null => {
  if (toText(value) === '') return false;
  const result = findBoolean(value);
  return result === undefined ? null : result === 'true';
};

/** "LowEnergy" and "low_energy" both give "Low energy". */
export const humanizeIdentifier = (identifier: string): string => {
  const text = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[_-]+/g, ' ')
    .toLowerCase();
  return text.charAt(0).toUpperCase() + text.slice(1);
};
