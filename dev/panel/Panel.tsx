import { useEffect, useReducer } from 'react';
import { ClockSection } from './ClockSection';
import { FixtureSection } from './FixtureSection';
import type { SectionProps } from './PanelSection';
import { PremiumSection } from './PremiumSection';
import { ReminderSection } from './ReminderSection';
import { SecuritySection } from './SecuritySection';
import { WidgetSection } from './WidgetSection';

const REFRESH_INTERVAL_MILLISECONDS = 500;

export const Panel = ({ services }: SectionProps) => {
  // The sections read the stand-ins while rendering, and the stand-ins emit no events.
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside className="panel" aria-label="Preview controls" onClick={refresh} onChange={refresh}>
      <ClockSection services={services} />
      <ReminderSection services={services} />
      <FixtureSection />
      <SecuritySection services={services} />
      <PremiumSection services={services} />
      <WidgetSection services={services} />
    </aside>
  );
};
