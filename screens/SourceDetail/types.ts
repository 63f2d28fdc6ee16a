import type { SourceSummary } from '../../types/dose';
import type { LocalDate } from '../../types/time';

/** `today` is in the reminder time zone. */
export type SummaryProps = { summary: SourceSummary; today: LocalDate };

export type SummarySheetProps = SummaryProps & { onClose: () => void };
