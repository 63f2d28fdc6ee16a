import type { Scene } from '../types';

export const CARE_SCENES: Scene[] = [
  {
    name: 'care-empty',
    fixture: 'empty',
    prepare: async ({ press }, capture) => {
      await press('Care');
      await capture('tab');
      await press(/^Appointments, /);
      await capture('appointments');
      await press('Add an appointment', 'Save');
      await capture('appointment-form');
      await press('Back', 'Back', /^Checkups, /);
      await capture('checkups');
      await press('Back', /^Lab results, /);
    },
  },
  {
    name: 'care-appointments',
    fixture: 'care',
    prepare: async ({ press }, capture) => {
      await press('Care');
      await capture('tab');
      await press('Add a question');
      await capture('add-question');
      await press('Close', /^Appointments, /);
      await capture('list');
      await press(/^Endocrinology, Tomorrow at 10:00, 3/, 'When is my next blood test?');
      await capture('upcoming');
      await press(/^Edit question: When/);
      await capture('edit-question');
      await press('Close', 'Back', /^Family practice/);
      await capture('past');
      await press('Edit notes');
    },
  },
  {
    name: 'care-checkups',
    fixture: 'care',
    prepare: async ({ press }, capture) => {
      await press('Care', /^Checkups, /);
      await capture('list');
      await press(/^STI test, /);
      await capture('detail');
      await press('Add a result', '3 months');
    },
  },
  {
    name: 'care-labs',
    fixture: 'care',
    prepare: async ({ press, typeText }, capture) => {
      await press('Care', /^Lab results, /);
      await capture('by-date');
      await press('By test');
      await capture('by-test');
      await press(/^Estradiol, /);
      await capture('history');
      await press('Back', 'Add results');
      await typeText('Test, result 1', 'est');
      await press('Save');
    },
  },
  {
    name: 'care-export',
    fixture: 'care,carePrintFailure',
    prepare: async ({ press, getControl }, capture) => {
      await press('Care', /^Export for a visit/);
      await capture('options');
      await press('Preview');
      await getControl('Share PDF').waitFor();
      await capture('preview');
      await press('Share PDF');
    },
  },
  {
    name: 'care-long',
    fixture: 'careLongText',
    prepare: async ({ press }, capture) => {
      await press('Care');
      await capture('tab');
      await press(/^University/);
      await capture('appointment');
      await press('Back', /^Checkups, /);
      await capture('checkups');
      await press('Back', /^Lab results, /);
    },
  },
];
