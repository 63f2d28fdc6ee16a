import type { Language } from '../../types/preferences';
import { createI18n, LANGUAGES } from '../../utils/i18n';
import { listTexts } from './listTexts';

/** Notifications with their actions and channels, the calendar entry, and discreet widgets and watches. */
const PUBLIC_KEYS = /^(notifications\.|routine\.longTerm\.eventTitle$|widgets\.surface\.(?!detailed\.))/;
/** Each language's own names for methods, forms, bleeding, body signs and checkups. */
const HEALTH_NAME_KEYS =
  /^(routine\.(typeNames|forms|purposes)|profile\.bleedingTerms|journal\.bodySignNames|care\.checkups\.types)\.(?!other$)/;

const HEALTH_TERMS: Record<Language, RegExp> = {
  en: /pill|dose|medic|hormon|contracep|cycle|bleed|period|fertil|ovulat|pregnan|menopaus|mood|pain|sex|health|doctor|clinic|appointment|therap|inject|refill/i,
  de: /pille|dosis|dosen|medi[kz]|hormon|verhüt|zykl|blut|periode|fruchtbar|eisprung|schwanger|menopaus|stimmung|schmerz|sex|gesund|[aä]rzt|praxis|termin|therap|spritz|einnahme|rezept/i,
  es: /píldora|pastilla|dosis|m[eé]dic|hormon|anticoncep|ciclo|sangr|regla|fértil|ovula|embaraz|menopaus|ánimo|dolor|sex|\bsalud\b|clínic|\bcita|terapia|inyec|receta|tratamiento/i,
};

const i18n = createI18n();

describe.each(LANGUAGES)('text shown outside the app in %s', (language) => {
  const texts = listTexts(i18n.getResourceBundle(language, 'translation'));
  const selectTexts = (keys: RegExp) => texts.filter(([key]) => keys.test(key)).map(([, text]) => text);
  const publicTexts = selectTexts(PUBLIC_KEYS);

  test('contains no health term', () => {
    expect(publicTexts).toContain(i18n.t('notifications.channelName', { lng: language }));
    expect(publicTexts.filter((text) => HEALTH_TERMS[language].test(text))).toEqual([]);
  });

  test('contains no name of a method, form, body sign or checkup', () => {
    const namePattern = new RegExp(`(?<!\\p{L})(${selectTexts(HEALTH_NAME_KEYS).join('|')})`, 'iu');

    expect(publicTexts.filter((text) => namePattern.test(text))).toEqual([]);
  });
});
