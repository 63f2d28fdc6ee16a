import type { SectionProps } from './PanelSection';

export const WidgetSection = (_props: SectionProps) => null;
