import licenses from '../../assets/licenses.json';
import { dependencies } from '../../package.json';

test('the licence notices list every shipped dependency (update them with `npm run licenses`)', () => {
  expect(licenses.map(({ name }) => name)).toEqual(Object.keys(dependencies).sort());
});
