import type { SectionProps } from './PanelSection';

export const SecuritySection = (_props: SectionProps) => null;
