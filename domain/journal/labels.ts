import type { JournalSearchTerm } from '../../types/journal';
import { normalizeSearchText } from '../../utils/normalizeSearchText';

/** A tag or a body sign: its stored name and its display text. */
export type LabelOption = { name: string; text: string };

const MAX_SEARCH_TERM_COUNT = 8;

export const cleanLabelText = (text: string): string =>
  text.normalize('NFC').replace(/^\s*#/, '').replace(/\s+/g, ' ').trim();

/** The stored name for typed text. Text that differs from a known label only in case is that label. */
export const resolveLabelName = (text: string, knownLabels: LabelOption[]): string => {
  const cleanText = cleanLabelText(text);
  return knownLabels.find((label) => label.text.toLowerCase() === cleanText.toLowerCase())?.name ?? cleanText;
};

export const parseSearchTerms = (query: string, knownLabels: LabelOption[]): JournalSearchTerm[] =>
  query
    .split(/\s+/)
    .map(cleanLabelText)
    .filter((text) => text !== '')
    .slice(0, MAX_SEARCH_TERM_COUNT)
    .map((text) => ({
      text,
      labelNames: knownLabels
        .filter((label) => normalizeSearchText(label.text).includes(normalizeSearchText(text)))
        .map((label) => label.name),
    }));
