import type { SectionProps } from './PanelSection';

export const PremiumSection = (_props: SectionProps) => null;
