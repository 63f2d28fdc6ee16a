import { FIXTURES } from '../fixtures';
import { PanelSection } from './PanelSection';

export const FixtureSection = () => (
  <PanelSection title="Sample data">
    <div className="row">
      <select
        aria-label="Sample data"
        value=""
        onChange={({ target }) => location.assign(`?fixture=${target.value}`)}
      >
        <option value="">Replace all data with…</option>
        {Object.keys(FIXTURES)
          .sort()
          .map((name) => (
            <option key={name}>{name}</option>
          ))}
      </select>
      <button onClick={() => location.assign('?fixture=fresh')}>Fresh install</button>
    </div>
  </PanelSection>
);
