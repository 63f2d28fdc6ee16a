import type { BackupBehavior } from '../../test/fakes/security/createFakeBackupTargets';
import { SAMPLE_PIN, SAMPLE_SYNC_CODE } from '../fixtures/securityValues';
import { PanelSection, type SectionProps } from './PanelSection';

const BACKUP_BEHAVIORS: BackupBehavior[] = [
  'succeed',
  'timeout',
  'unreachable',
  'unauthorized',
  'storageFull',
  'directoryMissing',
  'anotherKey',
];

export const SecuritySection = ({ services }: SectionProps) => {
  const { lifecycle, biometricAuthenticator, backupTargets } = services;

  const leaveAndReturn = () => {
    lifecycle.setState('background');
    lifecycle.setState('active');
  };

  return (
    <PanelSection title="Lock and backup" isOpen={false}>
      <div className="row">
        <button onClick={leaveAndReturn}>Leave and return</button>
        <button onClick={() => lifecycle.setState(lifecycle.getState() === 'active' ? 'inactive' : 'active')}>
          Toggle app switcher
        </button>
      </div>
      <div className="row">
        <label>
          <input
            type="checkbox"
            onChange={({ target }) =>
              biometricAuthenticator.setOutcome(target.checked ? 'recognized' : 'cancelled')
            }
          />
          Face is recognized
        </label>
        <select
          aria-label="Backup target behavior"
          value={backupTargets.getBehavior()}
          onChange={({ target }) => {
            backupTargets.setBehavior(target.value as BackupBehavior);
            services.events.emit('statusChanged');
          }}
        >
          {BACKUP_BEHAVIORS.map((behavior) => (
            <option key={behavior}>{behavior}</option>
          ))}
        </select>
      </div>
      <p>
        Sample data uses the PIN {SAMPLE_PIN} and the sync code {SAMPLE_SYNC_CODE}.
      </p>
    </PanelSection>
  );
};
