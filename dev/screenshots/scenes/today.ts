import type { Scene } from '../types';

export const TODAY_SCENES: Scene[] = [
  { name: 'today-empty', fixture: 'empty' },
  {
    name: 'today-pill',
    fixture: 'today-pill',
    prepare: async ({ press }, capture) => {
      await capture('due');
      await press('Done, Pill');
      await capture('done');
      await press(/^Pill, Done at/);
    },
  },
  { name: 'today-break', fixture: 'today-break' },
  { name: 'today-extended', fixture: 'today-extended' },
  { name: 'today-future', fixture: 'today-future' },
  { name: 'today-cycle', fixture: 'today-cycle' },
  { name: 'today-conceive', fixture: 'today-conceive' },
  {
    name: 'today-therapy',
    fixture: 'today-therapy',
    prepare: async ({ press }, capture) => {
      await capture('ring');
      await press(/^Scar care, /);
    },
  },
  {
    name: 'today-menopause',
    fixture: 'today-menopause',
    prepare: async ({ press }, capture) => {
      await capture('counter');
      await press(/^Show ring 2/);
    },
  },
  {
    name: 'today-overdue',
    fixture: 'today-overdue',
    height: 1500,
    prepare: async ({ press }, capture) => {
      await capture('due');
      await press('Done, Patch', /^Done, .*IUD/);
      await capture('questions');
      await press('Add the next date', 'Save');
    },
  },
  {
    name: 'today-prevention',
    fixture: 'today-prevention',
    height: 1200,
    prepare: async ({ press }, capture) => {
      await capture('cards');
      await press(/^Doxy-PEP, /, 'Remind me once');
    },
  },
  { name: 'today-notices', fixture: 'today-notices', height: 1500 },
  {
    name: 'sites',
    fixture: 'today-sites',
    prepare: async ({ press }, capture) => {
      await capture('today');
      await press(/^Next: /);
      await capture('front');
      await press(
        'Edit sites',
        'Left glute',
        'Right glute',
        'Left hip',
        'Right hip',
        'Left upper arm',
        'Right upper arm',
      );
      await capture('edit');
      await press('Save');
      await capture('back');
      await press('Front (as in a mirror)');
      await capture('all');
      await press('List');
    },
  },
  {
    name: 'sites-empty',
    fixture: 'empty',
    prepare: ({ press }) => press('Care', /^Injection sites/),
  },
  {
    name: 'reminder-settings',
    fixture: 'today-pill',
    height: 1100,
    prepare: ({ press }) => press('Settings', /^Notifications/),
  },
];
