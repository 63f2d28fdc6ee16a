import type { TFunction } from 'i18next';
import { BODY_SIGNS } from '../../constants/journal';
import {
  countTaggedEntries,
  deleteTagLabels,
  listLabelNames,
  updateTagName,
} from '../../database/journalLabels';
import { resolveLabelName, type LabelOption } from '../../domain/journal/labels';
import type { SqlExecutor } from '../../types/sql';
import { getBodySignLabel } from '../../utils/getBodySignLabel';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import type { Services } from '../createServices';
import { JournalError } from './errors';

/** The tags in use, in alphabetical order. */
export const listTagOptions = async (sql: SqlExecutor): Promise<LabelOption[]> =>
  (await listLabelNames(sql, 'tag'))
    .sort((first, second) => (normalizeSearchText(first) < normalizeSearchText(second) ? -1 : 1))
    .map((name) => ({ name, text: name }));

/** The built-in body signs, then the user's own. */
export const listBodySignOptions = async (sql: SqlExecutor, t: TFunction): Promise<LabelOption[]> =>
  [...new Set([...BODY_SIGNS, ...(await listLabelNames(sql, 'bodySign'))])].map((name) => ({
    name,
    text: getBodySignLabel(name, t),
  }));

export const loadTagOptions = (services: Services): Promise<LabelOption[]> =>
  services.database.read(listTagOptions);

export const loadBodySignOptions = (services: Services): Promise<LabelOption[]> =>
  services.database.read((sql) => listBodySignOptions(sql, services.i18n.t));

export const loadTaggedEntryCount = (services: Services, name: string): Promise<number> =>
  services.database.read((sql) => countTaggedEntries(sql, name));

/** Renaming to another tag's name merges the two. */
export const renameTag = (services: Services, oldName: string, text: string): Promise<void> =>
  services.database.write(async (sql) => {
    const otherTags = (await listTagOptions(sql)).filter(({ name }) => name !== oldName);
    const newName = resolveLabelName(text, otherTags);
    if (newName === '') throw new JournalError('emptyName', 'text must contain a tag name');
    await updateTagName(sql, oldName, newName);
  });

/** Removes the tag from its entries. The entries stay. */
export const deleteTag = (services: Services, name: string): Promise<void> =>
  services.database.write((sql) => deleteTagLabels(sql, name));
