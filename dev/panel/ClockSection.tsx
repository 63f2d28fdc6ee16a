import { getLocalNow } from '../../services/getLocalNow';
import { MILLISECONDS_PER_HOUR } from '../../utils/timeZone';
import { PanelSection, type SectionProps } from './PanelSection';

const HOURS_BY_LABEL = { '+1 hour': 1, '+1 day': 24, '+1 week': 168 };
const TIME_ZONES = ['Europe/Berlin', 'America/New_York', 'America/Los_Angeles', 'Pacific/Auckland'];

export const ClockSection = ({ services }: SectionProps) => {
  const { clock, lifecycle } = services;

  // The app reads the clock again when it returns to the foreground.
  const changeClock = (change: () => void) => {
    change();
    lifecycle.setState('active');
  };

  return (
    <PanelSection title="Clock">
      <div className="row">
        <input
          type="datetime-local"
          aria-label="Clock time"
          value={getLocalNow(clock)}
          onChange={({ target }) => target.value && changeClock(() => clock.setLocalTime(target.value))}
        />
        <select
          aria-label="Clock time zone"
          value={clock.getTimeZone()}
          onChange={({ target }) => changeClock(() => clock.setTimeZone(target.value))}
        >
          {[...new Set([clock.getTimeZone(), ...TIME_ZONES])].map((zone) => (
            <option key={zone}>{zone}</option>
          ))}
        </select>
      </div>
      <div className="row">
        {Object.entries(HOURS_BY_LABEL).map(([label, hourCount]) => (
          <button
            key={label}
            onClick={() =>
              changeClock(() => clock.setNow(clock.getNow() + hourCount * MILLISECONDS_PER_HOUR))
            }
          >
            {label}
          </button>
        ))}
        <button onClick={() => changeClock(() => clock.setNow(Date.now()))}>Real time</button>
      </div>
    </PanelSection>
  );
};
