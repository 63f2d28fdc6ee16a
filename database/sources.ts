import type { Pause, Phase, Schedule } from '../types/schedule';
import type { SiteId } from '../types/site';
import type { Source, SourceReminderSettings, Supply } from '../types/source';
import type { SqlExecutor } from '../types/sql';
import { insertRows } from './insertRows';

type Serialized<Value, Key extends keyof Value> = Omit<Value, Key> & Record<Key, string>;
type SourceRow = Serialized<Omit<Source, 'phases' | 'pauses'>, 'reminders' | 'enabledSiteIds' | 'supply'>;
type PhaseRow = Serialized<Phase, 'schedule'> & { sourceId: string };
type PauseRow = Omit<Pause, 'startsNewPack'> & { sourceId: string; startsNewPack: number };

const SELECT_SOURCES = `
  SELECT id, type, purpose, form, regimen, name, rx_code AS rxCode, reminders, supply,
    enabled_site_ids AS enabledSiteIds, supply_low_since AS supplyLowSince, surgery_date AS surgeryDate,
    tracked_from_date AS trackedFromDate, created_at AS createdAt
  FROM sources`;

const PERIOD_COLUMNS = ['id', 'source_id', 'starts_at', 'ends_at', 'occurrence_id'];
const SELECT_PERIOD =
  'SELECT id, source_id AS sourceId, starts_at AS startsAt, ends_at AS endsAt, occurrence_id AS occurrenceId';

const toPhase = ({ sourceId: _sourceId, schedule, ...row }: PhaseRow): Phase => ({
  ...row,
  schedule: JSON.parse(schedule) as Schedule,
});

const toPause = ({ sourceId: _sourceId, startsNewPack, ...row }: PauseRow): Pause => ({
  ...row,
  startsNewPack: startsNewPack === 1,
});

const selectSources = async (sql: SqlExecutor, sourceId?: string): Promise<Source[]> => {
  const parameters = sourceId === undefined ? [] : [sourceId];
  const filterBy = (column: string) => (sourceId === undefined ? '' : `WHERE ${column} = ?`);
  const rows = await sql.getAll<SourceRow>(
    `${SELECT_SOURCES} ${filterBy('id')} ORDER BY created_at, rowid`,
    parameters,
  );
  if (rows.length === 0) return [];
  const phaseRows = await sql.getAll<PhaseRow>(
    `${SELECT_PERIOD}, dose, schedule, origin FROM phases ${filterBy('source_id')} ORDER BY starts_at`,
    parameters,
  );
  const pauseRows = await sql.getAll<PauseRow>(
    `${SELECT_PERIOD}, kind, starts_new_pack AS startsNewPack, removal_date AS removalDate
     FROM pauses ${filterBy('source_id')} ORDER BY starts_at`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    reminders: JSON.parse(row.reminders) as SourceReminderSettings,
    enabledSiteIds: JSON.parse(row.enabledSiteIds) as SiteId[],
    supply: JSON.parse(row.supply) as Supply | null,
    phases: phaseRows.filter((phaseRow) => phaseRow.sourceId === row.id).map(toPhase),
    pauses: pauseRows.filter((pauseRow) => pauseRow.sourceId === row.id).map(toPause),
  }));
};

/** In order of creation, including paused and stopped ones. */
export const listSources = (sql: SqlExecutor): Promise<Source[]> => selectSources(sql);

export const readSource = async (sql: SqlExecutor, sourceId: string): Promise<Source | null> =>
  (await selectSources(sql, sourceId))[0] ?? null;

const replacePeriods = async (sql: SqlExecutor, source: Source): Promise<void> => {
  const getPeriodValues = ({ id, startsAt, endsAt, occurrenceId }: Phase | Pause) => [
    id,
    source.id,
    startsAt,
    endsAt,
    occurrenceId,
  ];
  await sql.run('DELETE FROM phases WHERE source_id = ?', [source.id]);
  await insertRows(sql, {
    table: 'phases',
    columns: [...PERIOD_COLUMNS, 'dose', 'schedule', 'origin'],
    rows: source.phases.map((phase) => [
      ...getPeriodValues(phase),
      phase.dose,
      JSON.stringify(phase.schedule),
      phase.origin,
    ]),
  });
  await sql.run('DELETE FROM pauses WHERE source_id = ?', [source.id]);
  await insertRows(sql, {
    table: 'pauses',
    columns: [...PERIOD_COLUMNS, 'kind', 'starts_new_pack', 'removal_date'],
    rows: source.pauses.map((pause) => [
      ...getPeriodValues(pause),
      pause.kind,
      Number(pause.startsNewPack),
      pause.removalDate,
    ]),
  });
};

/** Inserts or updates `source` with its phases and pauses. */
export const writeSource = async (sql: SqlExecutor, source: Source): Promise<void> => {
  const row = {
    id: source.id,
    type: source.type,
    purpose: source.purpose,
    form: source.form,
    regimen: source.regimen,
    name: source.name,
    rx_code: source.rxCode,
    reminders: JSON.stringify(source.reminders),
    enabled_site_ids: JSON.stringify(source.enabledSiteIds),
    supply: JSON.stringify(source.supply),
    supply_low_since: source.supplyLowSince,
    surgery_date: source.surgeryDate,
    tracked_from_date: source.trackedFromDate,
    created_at: source.createdAt,
  };
  const columns = Object.keys(row);
  // INSERT OR REPLACE would delete the row first, and the cascade would delete the history.
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  await insertRows(sql, {
    table: 'sources',
    columns,
    rows: [Object.values(row)],
    conflictClause: `ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
  });
  await replacePeriods(sql, source);
};

export const writeSupply = async (
  sql: SqlExecutor,
  { id, supply, supplyLowSince }: Source,
): Promise<void> => {
  await sql.run('UPDATE sources SET supply = ?, supply_low_since = ? WHERE id = ?', [
    JSON.stringify(supply),
    supplyLowSince,
    id,
  ]);
};

/** The cascade deletes everything that belongs to the source. */
export const deleteSourceRow = async (sql: SqlExecutor, sourceId: string): Promise<void> => {
  await sql.run('DELETE FROM sources WHERE id = ?', [sourceId]);
};
