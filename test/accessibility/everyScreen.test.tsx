import { common } from '../../assets/locales/en/common';
import { STACK_SCREENS } from '../../navigation/RootNavigator';
import type { Control, VisibleContent } from './support/readVisibleContent';
import { walkApp } from './support/walkApp';

const ROUTE_NAMES = ['Onboarding', ...Object.keys(common.tabs), ...STACK_SCREENS.map(([name]) => name)];
const CYCLE_ROUTE_NAMES = ['BleedingEditor', 'CycleHistory', 'FertilityChart'];
const PROFILE_ROUTE_NAMES = ['Onboarding', 'ProfileSettings'];
const CYCLE_PATTERN = /cycle (day|length|history)|estimat|fertile/i;
const STATE_BY_ROLE = { radio: 'checked', checkbox: 'checked', switch: 'checked', tab: 'selected' };
const WALK_TIMEOUT_MILLISECONDS = 300_000;

const listUnvisitedRoutes = (contents: VisibleContent[]) =>
  ROUTE_NAMES.filter((name) => !contents.some(({ routeName }) => routeName === name));

/** Each match as "route: text", once. */
const findTexts = (contents: VisibleContent[], pattern: RegExp, ignoredRouteNames: string[] = []) => [
  ...new Set(
    contents
      .filter(({ routeName }) => !ignoredRouteNames.includes(routeName))
      .flatMap(({ routeName, texts }) =>
        texts.filter((text) => pattern.test(text)).map((text) => `${routeName}: ${text}`),
      ),
  ),
];

describe('with cycle features and an unusual word for bleeding', () => {
  let contents: VisibleContent[];
  let consoleErrors: unknown[];

  const findControls = (isMatch: (control: Control) => boolean) =>
    contents.flatMap(({ routeName, controls }) =>
      controls.filter(isMatch).map(({ role, name }) => `${routeName}: role=${role} name=${name}`),
    );

  beforeAll(async () => {
    const consoleError = jest.spyOn(console, 'error');
    contents = await walkApp({ cycleFeatures: true, bleedingTerm: 'Shark week <3' });
    consoleErrors = consoleError.mock.calls.map(([message]) => message);
    consoleError.mockRestore();
  }, WALK_TIMEOUT_MILLISECONDS);

  test('the walk visits every route', () => {
    expect(listUnvisitedRoutes(contents)).toEqual([]);
  });

  test('no screen logs an error or fails to load', () => {
    expect(consoleErrors).toEqual([]);
    expect(findTexts(contents, new RegExp(common.errors.loadTitle))).toEqual([]);
  });

  test('every screen and sheet has a control', () => {
    expect(
      contents.filter(({ controls }) => controls.length === 0).map(({ routeName }) => routeName),
    ).toEqual([]);
  });

  test('every control has a role', () => {
    expect(findControls(({ role }) => !role)).toEqual([]);
  });

  test('every control has a name', () => {
    expect(findControls(({ name }) => !name?.trim())).toEqual([]);
  });

  test('every radio, checkbox, switch and tab has its state', () => {
    const lacksState = ({ role, state }) => role in STATE_BY_ROLE && state[STATE_BY_ROLE[role]] === undefined;

    expect(findControls(lacksState)).toEqual([]);
  });

  test('no control is nested in another accessible element', () => {
    expect(findControls(({ isNested }) => isNested)).toEqual([]);
  });

  test('cycle days and estimates are shown', () => {
    expect(findTexts(contents, CYCLE_PATTERN)).toContainEqual(expect.stringMatching(/^Calendar: Cycle day/));
  });

  test('the word replaces the usual ones, except where it is chosen', () => {
    expect(findTexts(contents, /\bperiod|bleed|menstru/i, PROFILE_ROUTE_NAMES)).toEqual([]);
    expect(findTexts(contents, /^Shark week <3 estimated/)).not.toEqual([]);
  });
});

describe('without cycle features', () => {
  let contents: VisibleContent[];

  beforeAll(async () => {
    contents = await walkApp({ cycleFeatures: false });
  }, WALK_TIMEOUT_MILLISECONDS);

  test('the walk visits every route except the cycle screens', () => {
    expect(listUnvisitedRoutes(contents).sort()).toEqual(CYCLE_ROUTE_NAMES);
  });

  test('no screen shows a cycle day or an estimate', () => {
    // These routes only describe the feature.
    expect(findTexts(contents, CYCLE_PATTERN, [...PROFILE_ROUTE_NAMES, 'About'])).toEqual([]);
  });

  test('the pill pack and its break days stay', () => {
    expect(findTexts(contents, /^Pill pack/)).toEqual(['Today: Pill pack, Day 17, Break starts Sunday']);
    expect(findTexts(contents, /^17 January, Break day/)).not.toEqual([]);
  });
});
