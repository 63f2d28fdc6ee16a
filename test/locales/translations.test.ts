import { searchMedicationNames } from '../../domain/presets/searchMedicationNames';
import { createI18n, LANGUAGES } from '../../utils/i18n';
import { listTexts } from './listTexts';

const i18n = createI18n();
const getTexts = (language: string) => listTexts(i18n.getResourceBundle(language, 'translation'));
const getKeys = (language: string) =>
  getTexts(language)
    .map(([key]) => key)
    .sort();
const getPlaceholders = (language: string) =>
  Object.fromEntries(getTexts(language).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

const ARTICLE_BEFORE_TERM =
  /\b(the|an?|your|der|die|das|de[mns]|[dk]?ein\w*|el|la|los|las|del|al|una?|tus?) {{term}}/i;

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  test('has the keys of English', () => {
    expect(getKeys(language)).toEqual(getKeys('en'));
  });

  test('has the placeholders of English in every text', () => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
  });
});

test.each(LANGUAGES)('%s puts no article before the user’s word for bleeding', (language) => {
  expect(getTexts(language).filter(([, text]) => ARTICLE_BEFORE_TERM.test(text))).toEqual([]);
});

test.each([
  ['de', 'folsaure', ['Folsäure']],
  ['es', 'acido fol', ['Ácido fólico']],
])('the medication search in %s finds "%s" under its local name', (language, query, expected) => {
  expect(searchMedicationNames(query, language)).toEqual(expected);
});

test('the medication search lists a translation of two English names once', () => {
  expect(searchMedicationNames('paracet', 'de')).toEqual(['Paracetamol']);
});
