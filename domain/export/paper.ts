import type { Paper } from '../../types/dependencies/care';

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

const MARGIN = 40;
const A4: Paper = { width: 595, height: 842, margin: MARGIN };
const LETTER: Paper = { width: 612, height: 792, margin: MARGIN };

export const getPaper = (regionCode: string | null): Paper =>
  LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
