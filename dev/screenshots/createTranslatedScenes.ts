import { createI18n } from '../../utils/i18n';
import type { Scene } from './types';

const startsWith = (text: string) => new RegExp(`^${text}`);

/** The screens with the least room for text. Controls are found by resource key, so any language works. */
export const createTranslatedScenes = (language: string): Scene[] => {
  const t = createI18n().getFixedT(language);
  return [
    {
      name: 'cycle',
      fixture: 'cycle,today-pill,today-sites',
      prepare: async ({ press }, capture) => {
        await capture('today');
        await press(t('journal.quickLog.mood'));
        await capture('mood');
        await press(t('common.close'), t('profile.bleedingTerms.period'));
        await capture('bleeding');
        await press(t('common.close'), t('common.tabs.Calendar'));
        await capture('calendar');
        await press(t('common.tabs.Journal'), t('journal.list.newEntry'));
        await capture('editor');
        await press(t('common.back'), t('common.tabs.Today'), startsWith(t('sites.next', { site: '' })));
      },
    },
    {
      name: 'routine',
      fixture: 'routine',
      prepare: async ({ press }, capture) => {
        await capture('today');
        await press(t('common.tabs.Routine'));
        await capture('list');
        await press(startsWith('Testosteron'));
      },
    },
    {
      name: 'care',
      fixture: 'care,premium',
      prepare: async ({ press }, capture) => {
        await press(t('common.tabs.Care'));
        await capture('tab');
        await press(startsWith(t('care.export.title')));
        await capture('export');
        await press(t('common.back'), startsWith(t('insights.title')));
        await capture('insights');
        await press(t('common.back'), startsWith(t('care.labs.title')));
      },
    },
    { name: 'menopause', fixture: 'today-menopause' },
    {
      name: 'onboarding',
      prepare: ({ press }) => press(t('onboarding.welcome.start')),
    },
  ];
};
