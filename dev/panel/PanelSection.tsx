import type { PropsWithChildren } from 'react';
import type { PreviewServices } from '../createPreviewServices';

export type SectionProps = { services: PreviewServices };

type Props = PropsWithChildren<{ title: string; isOpen?: boolean }>;

export const PanelSection = ({ title, isOpen = true, children }: Props) => (
  <details open={isOpen}>
    <summary>{title}</summary>
    {children}
  </details>
);
