import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { MILLISECONDS_PER_DAY } from '../../constants/time';
import type { SourceHistory } from '../../types/dose';
import type {
  NotificationStyle,
  Reminder,
  ReminderPlan,
  ReminderRequest,
  ReminderRoute,
  Snooze,
} from '../../types/reminder';
import type { ScheduleContext } from '../../types/schedule';
import type { Instant } from '../../types/time';
import { addLocalDays } from '../../utils/localDate';
import { formatReminderId } from '../../utils/reminderId';
import { createDraft, type ReminderDraft } from './occurrenceReminders';
import { listSourceDrafts, type SourceDrafts } from './sourceReminders';

export type PlannerInput = {
  datasetId: string;
  histories: SourceHistory[];
  snoozes: Snooze[];
  requests: ReminderRequest[];
  style: NotificationStyle;
  texts: { title: string; body: string; notice: string; keepAlive: string };
  /** The most reminders that can be pending, and the most that the plan lists. */
  capacity: number;
  maxCount: number;
};

const SAMPLE_DAY_COUNT = 14;
const MAX_HORIZON_DAY_COUNT = 180;
/** Pinned reminders leave the rest of the slots to daily doses. */
const MAX_PINNED_SHARE = 0.75;
const CONTENT_HASH_LENGTH = 8;

const ROUTES: Record<ReminderRequest['kind'], ReminderRoute> = {
  appt: 'event',
  checkup: 'dates',
  journal: 'journal',
};

const compareByFireTime = (first: ReminderDraft, second: ReminderDraft): number =>
  first.fireAt - second.fireAt;

const listRequestDrafts = (requests: ReminderRequest[]): SourceDrafts => {
  const journalTimes = requests.filter(({ kind }) => kind === 'journal').map(({ fireAt }) => fireAt);
  return {
    drafts: requests.map(({ kind, fireAt, targetId }) =>
      createDraft({
        kind,
        fireAt,
        payload: { id: targetId, route: ROUTES[kind] },
        isPinned: kind !== 'journal',
      }),
    ),
    // The journal reminder recurs daily after its last request.
    cutoffAt: journalTimes.length > 0 ? Math.max(...journalTimes) + MILLISECONDS_PER_DAY : Infinity,
  };
};

/** The horizon is the number of days that fills the plan at the rate of the next two weeks. */
const listDrafts = (
  { histories, snoozes, requests, maxCount }: PlannerInput,
  context: ScheduleContext,
): SourceDrafts => {
  const listParts = (dayCount: number) => {
    const endDate = addLocalDays(context.today, dayCount - 1);
    return histories.map((history) => listSourceDrafts(history, { endDate, snoozes }, context));
  };
  const sampleCount = listParts(SAMPLE_DAY_COUNT)
    .flatMap(({ drafts }) => drafts)
    .filter(({ isPinned }) => !isPinned).length;
  const horizonDayCount = Math.min(
    MAX_HORIZON_DAY_COUNT,
    Math.ceil((SAMPLE_DAY_COUNT * maxCount) / sampleCount),
  );
  const parts = [...listParts(horizonDayCount), listRequestDrafts(requests)];
  return {
    drafts: parts.flatMap(({ drafts }) => drafts).filter(({ fireAt }) => fireAt > context.now),
    cutoffAt: Math.min(...parts.map(({ cutoffAt }) => cutoffAt)),
  };
};

const sortByPriority = (drafts: ReminderDraft[], capacity: number): ReminderDraft[] => {
  const sorted = [...drafts].sort(compareByFireTime);
  const pinned = new Set(
    sorted.filter(({ isPinned }) => isPinned).slice(0, Math.floor(capacity * MAX_PINNED_SHARE)),
  );
  return [...pinned, ...sorted.filter((draft) => !pinned.has(draft))];
};

const getBody = ({ kind, label }: ReminderDraft, texts: PlannerInput['texts']): string => {
  if (kind === 'keepAlive') return texts.keepAlive;
  return kind === 'notice' || kind === 'refill' ? texts.notice : label || texts.body;
};

const createReminderFactory = ({ datasetId, style, texts }: PlannerInput) => {
  const hashesByContent = new Map<string, string>();
  return (draft: ReminderDraft): Reminder => {
    const { sourceId, fireAt, kind, repeatIndex, hasActions, payload } = draft;
    const { title } = texts;
    const { hasSound } = style;
    const body = getBody(draft, texts);
    const content = `${datasetId}\n${title}\n${body}\n${hasSound}\n${hasActions}\n${payload.route}`;
    const contentHash =
      hashesByContent.get(content) ?? bytesToHex(sha256(utf8ToBytes(content))).slice(0, CONTENT_HASH_LENGTH);
    hashesByContent.set(content, contentHash);
    const id = formatReminderId({ datasetId, subjectId: payload.id ?? '', fireAt, contentHash });
    return { id, sourceId, fireAt, kind, repeatIndex, title, body, hasSound, hasActions, payload };
  };
};

/** Plans one-shot reminders for the future. The same input gives the same ids. */
export const planReminders = (input: PlannerInput, context: ScheduleContext): ReminderPlan => {
  const { drafts, cutoffAt: horizonAt } = listDrafts(input, context);
  const prioritized = sortByPriority(drafts, input.capacity);
  const cutoffAt: Instant = Math.min(horizonAt, prioritized[input.maxCount]?.fireAt ?? Infinity);
  const createReminder = createReminderFactory(input);
  const reminders = prioritized.slice(0, input.maxCount).map(createReminder);
  return {
    // A snooze that coincides with a repeat has the same id.
    reminders: [...new Map(reminders.map((reminder) => [reminder.id, reminder])).values()],
    cutoffAt: cutoffAt === Infinity ? null : cutoffAt,
    keepAlive: createReminder(createDraft({ kind: 'keepAlive', fireAt: 0 })),
    snoozeMinutes: input.style.snoozeMinutes,
  };
};
