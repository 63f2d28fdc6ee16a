import { readLastDoneEvent } from '../../database/doseEvents';
import { readReminderSettings } from '../../database/reminderSettings';
import { listSources } from '../../database/sources';
import { deleteStaleDoneNotice, listStaleDoneNotices } from '../../database/staleDoneNotices';
import { isExpired, isTodaysItem, listCurrentOccurrences } from '../../domain/doses/currentOccurrences';
import {
  getTimeZoneQuestion,
  listPhaseChanges,
  needsAnchorAnswer,
  needsDeviceAnswer,
} from '../../domain/doses/questions';
import { summarizeSource } from '../../domain/doses/summarizeSource';
import { compareByDueTime } from '../../domain/schedule/listOccurrences';
import { isPaused } from '../../domain/schedule/phases';
import type { Clock } from '../../types/dependencies/core';
import type {
  CurrentOccurrence,
  DoseOverview,
  SourceHistory,
  SourceSummary,
  StaleDoneNotice,
} from '../../types/dose';
import type { ScheduleContext } from '../../types/schedule';
import type { Source } from '../../types/source';
import type { SqlExecutor } from '../../types/sql';
import { addLocalDays } from '../../utils/localDate';
import type { Services } from '../createServices';
import { readCurrentHistories } from './readHistory';
import { readScheduleContext } from './readOccurrences';

export const readSourceSummary = async (
  sql: SqlExecutor,
  history: SourceHistory,
  context: ScheduleContext,
): Promise<SourceSummary> =>
  summarizeSource(history, await readLastDoneEvent(sql, history.source.id), context);

export const readSourceSummaries = async (
  sql: SqlExecutor,
  context: ScheduleContext,
): Promise<SourceSummary[]> => {
  const histories = await readCurrentHistories(sql, await listSources(sql), context);
  return Promise.all(histories.map((history) => readSourceSummary(sql, history, context)));
};

const readStaleDoneNotices = async (sql: SqlExecutor, sources: Source[]): Promise<StaleDoneNotice[]> =>
  (await listStaleDoneNotices(sql)).flatMap(({ sourceId, ...notice }) =>
    sources.filter(({ id }) => id === sourceId).map((source) => ({ ...notice, source })),
  );

const isUnrecorded = (occurrence: CurrentOccurrence, context: ScheduleContext): boolean =>
  occurrence.status === 'due' &&
  occurrence.dueDate >= addLocalDays(context.today, -1) &&
  isExpired(occurrence, context.now) &&
  !isPaused(occurrence.source, context.localNow);

export const readDoseOverview = async (sql: SqlExecutor, clock: Clock): Promise<DoseOverview> => {
  const context = await readScheduleContext(sql, clock);
  const sources = await listSources(sql);
  const histories = await readCurrentHistories(sql, sources, context);
  const summaries = await Promise.all(histories.map((history) => readSourceSummary(sql, history, context)));
  const current = histories
    .flatMap((history) => listCurrentOccurrences(history, context.today, context))
    .sort(compareByDueTime);
  return {
    today: context.today,
    timeZone: context.timeZone,
    summaries,
    upNext: current.filter((occurrence) => isTodaysItem(occurrence, context, clock.getTimeZone())),
    unrecorded: current.filter((occurrence) => isUnrecorded(occurrence, context)),
    anchorQuestions: current.filter((occurrence) => needsAnchorAnswer(occurrence, context)),
    deviceQuestions: current.filter((occurrence) => needsDeviceAnswer(occurrence, context)),
    phaseChanges: sources.flatMap((source) => listPhaseChanges(source, context)),
    staleDoneNotices: await readStaleDoneNotices(sql, sources),
    timeZoneQuestion: getTimeZoneQuestion(summaries, await readReminderSettings(sql), clock.getTimeZone()),
  };
};

export const loadDoseOverview = ({ database, clock }: Services): Promise<DoseOverview> =>
  database.read((sql) => readDoseOverview(sql, clock));

export const dismissStaleDoneNotice = ({ database }: Services, noticeId: string): Promise<void> =>
  database.write((sql) => deleteStaleDoneNotice(sql, noticeId));
