import type { Scene } from '../types';

const getCardPattern = (title: string) => new RegExp(`^${title},`);
const OPEN_FORM = ['Routine', 'Add to your routine'];
const TALL = 1300;

export const ROUTINE_SCENES: Scene[] = [
  {
    name: 'routine-pill',
    fixture: 'empty',
    prepare: async ({ press, typeText }, capture) => {
      await press('Routine');
      await capture('empty');
      await press('Add to your routine');
      await capture('purpose');
      await press(getCardPattern('Birth control'));
      await capture('presets');
      await press(getCardPattern('Pill'), 'With a break');
      await capture('rhythm');
      await press('Next');
      await typeText('Or: today is day', '20');
      await capture('start');
      await press('Next', 'Count my supply', 'Save');
    },
  },
  {
    name: 'routine-injection',
    fixture: 'empty',
    prepare: async ({ press, typeText }, capture) => {
      await press(...OPEN_FORM, getCardPattern('Hormone therapy'), getCardPattern('Injection'));
      await typeText('Name', 'estra');
      await capture('name');
      await press('Estradiol valerate', 'Next', 'At an interval');
      await typeText('Days apart', '0');
      await press('Next');
      await capture('invalid');
      await typeText('Days apart', '5');
      await press('Keep my dates', 'Next');
      await capture('start');
      await press('Next');
    },
  },
  {
    name: 'routine-iud',
    fixture: 'empty',
    prepare: async ({ press, pickDateTime }, capture) => {
      await press(...OPEN_FORM, getCardPattern('Birth control'), getCardPattern('IUD'));
      await pickDateTime('Put in on \\(optional\\)', '2026-03-10');
      await press('5 years');
      await capture('dates');
      await press('Next');
    },
  },
  {
    name: 'routine-pep',
    fixture: 'empty',
    prepare: async ({ press }, capture) => {
      await press(...OPEN_FORM, getCardPattern('Prevention'), getCardPattern('PEP'), 'Twice a day');
      await capture('rhythm');
      await press('Next');
      await capture('start');
      await press('Next', 'Save', getCardPattern('PEP'));
    },
  },
  {
    name: 'routine-ring',
    fixture: 'empty',
    prepare: async ({ press, typeText }, capture) => {
      await press(
        ...OPEN_FORM,
        getCardPattern('Birth control'),
        getCardPattern('Ring'),
        'With a break',
        'Next',
      );
      await typeText('Or: today is day', '24');
      await press('Not recorded yet');
      await capture('start');
      await press('Next', 'Save', getCardPattern('Ring'));
      await capture('overdue');
      await press('Pause');
    },
  },
  { name: 'routine-list', fixture: 'routine', prepare: ({ press }) => press('Routine') },
  {
    name: 'routine-detail',
    fixture: 'routine',
    height: TALL,
    prepare: async ({ press }, capture) => {
      await press('Routine', getCardPattern('Testosterone'));
      await capture('injection');
      await press(getCardPattern('Dose and schedule'), 'Next', 'Correct a mistake');
      await capture('edit');
      await press('Close', 'Discard', 'Back', getCardPattern('Hormonal IUD'));
      await capture('iud');
      await press('Back', getCardPattern('Iron'));
      await capture('paused');
      await press('Back', getCardPattern('Doxy-PEP'));
      await capture('on-demand');
      await press('Back', getCardPattern('Scar care'));
      await capture('phases');
      await press('See all');
      await capture('history');
      await press('Back', 'Edit phases', 'Edit phase 2');
    },
  },
];
