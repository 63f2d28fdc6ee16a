import { BILLING_STATES, PURCHASE_ANSWERS } from '../../test/fakes/premium/createFakeBilling';
import { PanelSection, type SectionProps } from './PanelSection';

type SelectProps<Value> = {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
};

const Select = <Value extends string>({ label, values, value, onChange }: SelectProps<Value>) => (
  <label className="row">
    {label}
    <select key={value} defaultValue={value} onChange={({ target }) => onChange(target.value as Value)}>
      {values.map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);

export const PremiumSection = ({ services: { billing, photoPicker } }: SectionProps) => (
  <PanelSection title="Premium">
    <Select
      label="Subscription"
      values={BILLING_STATES}
      value={billing.getState()}
      onChange={billing.announceState}
    />
    <Select
      label="Purchase sheet"
      values={PURCHASE_ANSWERS}
      value={billing.getPurchaseAnswer()}
      onChange={billing.setPurchaseAnswer}
    />
    <Select
      label="Camera"
      values={['allowed', 'denied']}
      value={photoPicker.isCameraAllowed() ? 'allowed' : 'denied'}
      onChange={(value) => photoPicker.setCameraAllowed(value === 'allowed')}
    />
  </PanelSection>
);
