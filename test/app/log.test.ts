import { MAX_LOG_ENTRY_COUNT } from '../../services/createLog';
import { createTestServices } from '../support/createTestServices';

test('the log keeps only its newest entries', async () => {
  const { log } = createTestServices();

  for (let index = 0; index <= MAX_LOG_ENTRY_COUNT; index++) log.record(`event${index}`);

  const entries = await log.listEntries();
  expect(entries).toHaveLength(MAX_LOG_ENTRY_COUNT);
  expect(entries[0].eventName).toBe('event1');
});

test('the log does not store an error message', async () => {
  const { log, keyValueStore } = createTestServices();

  log.record('action.failed', new RangeError('name=Estradiol'));

  expect(await log.listEntries()).toMatchObject([{ errorName: 'RangeError' }]);
  expect(await keyValueStore.getItem('log')).not.toContain('Estradiol');
});
