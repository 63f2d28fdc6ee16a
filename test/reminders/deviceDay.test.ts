import { setUpSource } from '../support/doseQueries';
import { createContinuousPill } from '../support/sourceInputs';

/** Takes the pill of 4 January at 21:00 in Berlin, then lists Today's items at `deviceTime` in `timeZone`. */
const loadItemsAfterTravel = async (timeZone, deviceTime) => {
  const { services, completeAt, getOverview } = await setUpSource(
    '2027-01-04T07:00',
    createContinuousPill('2027-01-04'),
  );
  await completeAt('2027-01-04T21:00');
  services.clock.setTimeZone(timeZone);
  services.clock.setLocalTime(deviceTime);
  return (await getOverview()).upNext.map(({ dueDate, status }) => `${dueDate} ${status}`);
};

test.each([
  ['America/New_York', '2027-01-04T19:30'],
  ['Pacific/Auckland', '2027-01-05T13:00'],
])(
  "in %s at %s, Today shows the dose taken that day and not the next day's",
  async (timeZone, deviceTime) => {
    expect(await loadItemsAfterTravel(timeZone, deviceTime)).toEqual(['2027-01-04 done']);
  },
);

test("the next dose is offered from midnight on the device's clock", async () => {
  expect(await loadItemsAfterTravel('America/New_York', '2027-01-05T00:00')).toEqual(['2027-01-05 due']);
});
