import { createElement } from 'react';
import type { HtmlPreviewProps } from '../../../types/dependencies/care';
import type { CoreFakes } from '../core';
import { createFakePdfPrinter } from './createFakePdfPrinter';

/** A host element that a test finds by its label, and whose `html` prop it reads. */
const HtmlPreview = ({ html, label }: HtmlPreviewProps) =>
  createElement('HtmlPreview', { html, accessibilityLabel: label });

export const createCareFakes = (_core: CoreFakes) => ({ pdfPrinter: createFakePdfPrinter(), HtmlPreview });
