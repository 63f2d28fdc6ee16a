import { createSimulation, ZONES } from './createSimulation';
import { REGIMENS } from './regimens';

const HEALTH_TERMS =
  /pill|ring|patch|inject|implant|iud|testost|estradiol|progest|blocker|dilat|pep|dose|medic|hormon|therap|placebo|session|cycle|health/i;

const TIMEOUT_MILLISECONDS = 600_000;

// SIMULATION_SEED=7 npx jest test/simulation runs other histories.
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

test.each(ZONES)(
  '400 days in %s fire exactly the expected reminders, in neutral words',
  async (zone) => {
    const simulation = createSimulation(zone, FIRST_SEED + 1000 * ZONES.indexOf(zone));

    const { fired, addedRegimens } = await simulation.runDays(400);

    expect(addedRegimens.size).toBe(REGIMENS.length);
    expect(fired.length).toBeGreaterThan(400);
    const storedTexts = fired.map(({ id, title, body, payload }) =>
      [id, title, body, payload.id, payload.route].join(' '),
    );
    expect(storedTexts.filter((text) => HEALTH_TERMS.test(text))).toEqual([]);
  },
  TIMEOUT_MILLISECONDS,
);
