import type { Scene } from '../types';

export const CYCLE_SCENES: Scene[] = [
  {
    name: 'cycle-quick-log',
    fixture: 'cycle',
    prepare: async ({ press }, capture) => {
      await capture('today');
      await press('Period');
      await capture('bleeding');
      await press('Close', 'Libido');
      await capture('libido');
      await press('Close', 'Mood', 'Good', 'Headache');
    },
  },
  {
    name: 'cycle-calendar',
    fixture: 'cycle,today-pill,today-sites',
    prepare: async ({ press }, capture) => {
      await press('Calendar');
      await capture('pill');
      await press(/^2 January/, /^Period, Heavy/);
      await capture('bleeding');
      await press('Close', 'Add to this day');
      await capture('add');
      await press('Close', /go to another month/);
    },
  },
  {
    name: 'cycle-journal',
    fixture: 'cycle',
    prepare: async ({ press, typeText, waitForText }, capture) => {
      await press('Journal');
      await capture('list');
      await press('Daily reminder', 'Remind me to write');
      await capture('reminder');
      await press('Close');
      await typeText('Search the journal', 'nowhere');
      await waitForText('Nothing matches');
      await capture('no-match');
      await press('Clear search', 'Edit tags');
      await capture('tags');
      await press('Back', /^Mood great/);
      await capture('editor');
      await typeText('Basal temperature', '97,8');
      await press('Save');
    },
  },
  {
    name: 'cycle-empty',
    fixture: 'empty',
    prepare: async ({ press }, capture) => {
      await press('Journal');
      await capture('journal');
      await press('Calendar');
      await capture('calendar');
      await press(/^Cycle history/);
      await capture('history');
      await press('Log Period', '3 January', '7 January');
    },
  },
  {
    name: 'cycle-gap',
    fixture: 'cycle-gap',
    prepare: async ({ press }, capture) => {
      await capture('today');
      await press(/not logged in a/);
      await capture('question');
      await press('Exclude it', /^Shark week estimated/);
      await capture('history');
      await press(/^57 days/);
    },
  },
  {
    name: 'cycle-conceive',
    fixture: 'cycle-conceive',
    prepare: async ({ press }, capture) => {
      await capture('today');
      await press('Calendar');
      await capture('calendar');
      await press(/^Fertility chart, /);
    },
  },
  {
    name: 'cycle-menopause',
    fixture: 'today-menopause',
    prepare: async ({ press }, capture) => {
      await capture('today');
      await press('Period', 'Light');
      await capture('bleeding');
      await press('Not now', 'Calendar', /^3 hot flashes, /);
    },
  },
];
