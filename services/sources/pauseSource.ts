import { insertDoseEvents, readDoseEvent } from '../../database/doseEvents';
import { writeSource } from '../../database/sources';
import { createPastEvent } from '../../domain/doses/createDoseEvent';
import { createRemoval } from '../../domain/schedule/listOccurrences';
import { endPause, startPause, type PauseOptions, type ResumeOptions } from '../../domain/sources/pauses';
import { restartPackOn } from '../../domain/sources/restartSchedule';
import { assertValidDates } from '../../domain/sources/validateSource';
import type { Pause } from '../../types/schedule';
import type { LocalDate } from '../../types/time';
import type { Services } from '../createServices';
import { writeWithContext } from '../doses/readOccurrences';
import { requireSource } from './requireSource';

const interruptSource = (
  services: Services,
  sourceId: string,
  kind: Pause['kind'],
  options: PauseOptions,
): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    const source = startPause(
      await requireSource(sql, sourceId),
      { ...options, kind },
      context,
      services.createId,
    );
    await writeSource(sql, source);

    const { removalDate } = options;
    if (removalDate === undefined || removalDate > context.today) return;
    const removal = createRemoval(source, removalDate, context);
    if (await readDoseEvent(sql, removal.id)) return;
    await insertDoseEvents(sql, [createPastEvent(removal, removal.dueAt, context)]);
  });

/** A `removalDate` up to today is recorded as done. A later one becomes due, with reminders. */
export const pauseSource = (
  services: Services,
  sourceId: string,
  options: PauseOptions = {},
): Promise<void> => interruptSource(services, sourceId, 'pause', options);

export const startFlexibleBreak = (
  services: Services,
  sourceId: string,
  options: PauseOptions & { restartDate: LocalDate },
): Promise<void> => interruptSource(services, sourceId, 'break', options);

export const stopSource = (
  services: Services,
  sourceId: string,
  options: Pick<PauseOptions, 'startDate' | 'removalDate'> = {},
): Promise<void> => interruptSource(services, sourceId, 'stop', options);

/** Ends a pause, a flexible break or a stop, today or on `options.restartDate`. */
export const resumeSource = (
  services: Services,
  sourceId: string,
  options: ResumeOptions = {},
): Promise<void> =>
  writeWithContext(services, async (sql, context) =>
    writeSource(sql, endPause(await requireSource(sql, sourceId), options, context, services.createId)),
  );

export const restartPack = (services: Services, sourceId: string, startDate: LocalDate): Promise<void> =>
  writeWithContext(services, async (sql, context) => {
    assertValidDates({ startDate });
    await writeSource(
      sql,
      restartPackOn(await requireSource(sql, sourceId), startDate, context, services.createId),
    );
  });
