import type { ReportData } from '../../../types/export';
import type { LocalDate } from '../../../types/time';
import { getSourceName } from '../../../utils/sourceName';
import {
  joinContents,
  renderDetail,
  renderLine,
  renderOmission,
  renderSection,
  renderTable,
  renderUserText,
  type ReportContext,
} from '../elements';
import type { Markup } from '../html';

const MAX_NOTE_COUNT = 500;

/** `labels` are an entry's tags, or the name of a dose's source. */
type Note = { date: LocalDate; text: string; labels: string[] };

const listNotes = ({ entries, sources }: ReportData, { t }: ReportContext): Note[] => {
  const journalNotes = entries
    .filter(({ note, tags }) => note || tags.length > 0)
    .map(({ date, note, tags }) => ({ date, text: note, labels: tags }));
  const doseNotes = sources
    .flatMap(({ occurrences }) => occurrences)
    .flatMap(({ date, event, source }) =>
      event?.note ? { date, text: event.note, labels: [getSourceName(source, t)] } : [],
    );
  return [...journalNotes, ...doseNotes].sort(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );
};

export const renderNotes = (data: ReportData, context: ReportContext): Markup | null => {
  const { t, formatter } = context;
  const notes = listNotes(data, context);
  if (notes.length === 0) return null;
  const table = renderTable(
    [{ widthPercent: 18 }, { widthPercent: 82 }],
    notes
      .slice(-MAX_NOTE_COUNT)
      .reverse()
      .map(({ date, text, labels }) => [
        formatter.formatDate(date),
        [text && renderLine(renderUserText(text)), renderDetail(joinContents(labels.map(renderUserText)))],
      ]),
  );
  return renderSection(t('report.notes.title'), [
    table,
    renderOmission(notes.length, MAX_NOTE_COUNT, context),
  ]);
};
