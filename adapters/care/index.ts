import type { CareDependencies } from '../../types/dependencies/care';
import { HtmlPreview } from './HtmlPreview';
import { pdfPrinter } from './pdfPrinter';

export const createCareAdapters = (): CareDependencies => ({ pdfPrinter, HtmlPreview });
