import type { Scene } from '../types';

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'onboarding',
    fixture: 'fresh',
    prepare: async ({ press }, capture) => {
      await capture('welcome');
      await press('Get started', 'they/them');
      await capture('words');
      await press('Next');
      await capture('life-stage');
      await press('Next');
      await capture('method');
      await press('Next');
    },
  },
  {
    name: 'settings',
    fixture: 'empty',
    prepare: async ({ press, typeText }, capture) => {
      await press('Settings', /^Profile/, 'Your own word');
      await typeText('Your own word', 'Shark week');
      await capture('profile');
      await press('Back');
      await capture('discard');
      await press('Discard', /^Appearance/);
      await capture('appearance');
      await press('Back', /^About/);
      await capture('about');
      await press(/^Problem log/);
      await capture('log');
      await press('Back', /^Licences/, /^@expo-google-fonts/);
      await capture('licence');
      await press('Close', 'Back', 'Back');
    },
  },
  {
    name: 'load-error',
    fixture: 'premium,missingTables',
    prepare: async ({ press }, capture) => {
      for (const tab of ['Today', 'Routine', 'Calendar', 'Journal', 'Care']) {
        await press(tab);
        await capture(tab.toLowerCase());
      }
      await press('Settings', /^Widgets and watch/);
      await capture('widgets');
      await press('Back', /^About/, /^Problem log/);
    },
  },
];
