import { fireEvent, screen } from '@testing-library/react-native';
import { CARE_FIXTURES } from '../../../dev/fixtures/care';
import { CYCLE_FIXTURES } from '../../../dev/fixtures/cycle';
import { SAMPLE_PIN } from '../../../dev/fixtures/securityValues';
import { TODAY_FIXTURES } from '../../../dev/fixtures/today';
import { updateProfile } from '../../../services/profile';
import type { Profile } from '../../../types/profile';
import { createFirstBackup } from '../../security/support';
import { activatePremium } from '../../support/activatePremium';
import type { TestServices } from '../../support/createTestServices';
import { flushUpdates, renderApp, restartApp } from '../../support/renderApp';
import { readVisibleContent, type VisibleContent } from './readVisibleContent';

type ControlName = string | RegExp;

// Each list names the controls to press, in order, and continues where the previous one in walkApp ends.
const ONBOARDING_PRESSES = ['Get started', 'Skip', 'Skip', 'Skip', 'Not now'];

const TODAY_PRESSES = [
  ...['Mood', 'Close', 'Libido', 'Close', 'Sex', 'Close'],
  ...[/^Vitamin D, /, 'Close', /^Doxy-PEP, /, 'Close'],
];

const ROUTINE_PRESSES = [
  ...['Routine', /^Pill, /, 'Pause', 'Close', 'See all', 'Back', 'Back'],
  ...[
    'Add to your routine',
    /^Birth control, /,
    /^Pill, /,
    'With a break',
    'Next',
    'Next',
    'Close',
    'Discard',
  ],
];

const CALENDAR_PRESSES = ['Calendar', 'Add to this day', 'Close', /go to another month/, 'Close'];

const CYCLE_PRESSES = [
  ...[/^Cycle history, /, /^\d+ days/, 'Close', /^Log /, 'Back', 'Back'],
  ...[/^Fertility chart, /, 'Back', 'Previous month', /^27 December/, /, Heavy/, 'Close'],
];

const JOURNAL_PRESSES = ['Journal', 'Daily reminder', 'Close', 'Edit tags', 'Back', 'New entry', 'Back'];

const CARE_PRESSES = [
  ...['Care', 'Add a question', 'Close'],
  ...[
    /^Appointments, /,
    /^Family practice/,
    'Edit appointment',
    'Back',
    'Edit notes',
    'Back',
    'Back',
    'Back',
  ],
  ...[/^Checkups, /, /^STI test, /, 'Add a result', 'Back', 'Back', 'Back'],
  ...[/^Lab results, /, 'By test', /^Estradiol, /, 'Back', 'Add results', 'Back', /^Scan/, 'Back', 'Back'],
  ...[/^Injection sites, /, 'Edit sites', 'Close', 'Back'],
  ...[/^Export for a visit, /, 'Preview', 'Back', 'Back', /^Insights, /, 'Back'],
];

const SETTINGS_PRESSES = [
  ...['Settings', /^Profile, /, 'Back', /^Appearance, /, 'Back', /^Notifications, /, 'Back'],
  ...[/^Widgets and watch, /, 'Back', /^Premium, /, 'Back', /^Delete all data, /, 'Back'],
  ...[/^Import, /, /^Clue, /, 'Back', 'Back', /^Export all data, /, 'Back'],
  ...[/^Backup, /, /^Location, /, 'Back', /^Show sync code, /, 'Close', 'Restore a backup', 'Back'],
  ...['Turn off backup', 'Turn off', 'Set up backup', 'Back', 'Back'],
  ...[/^About, /, /^Problem log, /, 'Back', /^Licences, /, 'Back', 'Back', 'Back'],
];

const PIN_SETUP_PRESSES = ['Settings', /^App lock, /, 'Set a PIN', ...SAMPLE_PIN, ...SAMPLE_PIN];

const LOCK_PRESSES = ['Forgot your PIN?'];

const addRecords = async (services: TestServices) => {
  await activatePremium(services);
  // A backup of many rows would wait for a fake timer, so it precedes the records.
  await createFirstBackup(services);
  const now = services.clock.getNow();
  const fixtures = [
    CARE_FIXTURES.care,
    CYCLE_FIXTURES.cycle,
    CYCLE_FIXTURES['cycle-conceive'],
    TODAY_FIXTURES['today-pill'],
  ];
  for (const fixture of fixtures) {
    await fixture(services);
    services.clock.setNow(now);
  }
};

/** Searches what was already read, which is much faster than a query over all mounted screens. */
const getControlElement = ({ routeName, controls }: VisibleContent, name: ControlName) => {
  const control = controls.find((candidate) =>
    typeof name === 'string' ? candidate.name === name : name.test(candidate.name),
  );
  if (!control) throw new Error(`No control with name=${name} on routeName=${routeName}`);
  return control.element;
};

/** Opens every route and the main sheets through their controls. Returns the content after each press. */
export const walkApp = async (profile: Partial<Profile>): Promise<VisibleContent[]> => {
  const contents: VisibleContent[] = [];
  const pressAndRead = async (names: ControlName[]) => {
    contents.push(readVisibleContent());
    for (const name of names) {
      fireEvent.press(getControlElement(contents.at(-1), name));
      await flushUpdates();
      contents.push(readVisibleContent());
    }
  };

  const services = await renderApp({
    arrange: async (services) => {
      await addRecords(services);
      await updateProfile(services, { ...profile, isOnboarded: false });
    },
  });
  await pressAndRead([
    ...ONBOARDING_PRESSES,
    ...TODAY_PRESSES,
    ...SETTINGS_PRESSES,
    ...CARE_PRESSES,
    ...ROUTINE_PRESSES,
    ...CALENDAR_PRESSES,
    ...(profile.cycleFeatures ? CYCLE_PRESSES : []),
    ...JOURNAL_PRESSES,
    ...PIN_SETUP_PRESSES,
  ]);
  await restartApp(services);
  await pressAndRead(LOCK_PRESSES);
  screen.unmount();
  return contents;
};
