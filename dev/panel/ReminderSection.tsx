import type { SectionProps } from './PanelSection';

export const ReminderSection = (_props: SectionProps) => null;
