import type { ReminderSettings } from '../types/reminder';
import type { SqlExecutor } from '../types/sql';

type ReminderSettingsRow = Omit<ReminderSettings, 'hasSound'> & { hasSound: number };

const DEFAULT_SETTINGS: ReminderSettings = {
  textId: 'reminder',
  hasSound: true,
  snoozeMinutes: 15,
  timeZone: null,
  declinedTimeZone: null,
};

export const readReminderSettings = async (sql: SqlExecutor): Promise<ReminderSettings> => {
  const [row] = await sql.getAll<ReminderSettingsRow>(
    `SELECT text_id AS textId, has_sound AS hasSound, snooze_minutes AS snoozeMinutes,
       time_zone AS timeZone, declined_time_zone AS declinedTimeZone
     FROM reminder_settings`,
  );
  return row ? { ...row, hasSound: row.hasSound === 1 } : DEFAULT_SETTINGS;
};

export const updateReminderSettings = async (
  sql: SqlExecutor,
  changes: Partial<ReminderSettings>,
): Promise<void> => {
  const settings = { ...(await readReminderSettings(sql)), ...changes };
  await sql.run(
    `INSERT OR REPLACE INTO reminder_settings (id, text_id, has_sound, snooze_minutes, time_zone, declined_time_zone)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [
      settings.textId,
      Number(settings.hasSound),
      settings.snoozeMinutes,
      settings.timeZone,
      settings.declinedTimeZone,
    ],
  );
};

/** Identifies this data. A new database gets a new id, and a restore adopts the backup's. */
export const readDatasetId = async (sql: SqlExecutor): Promise<string> => {
  const [row] = await sql.getAll<{ dataset_id: string }>('SELECT dataset_id FROM dataset');
  if (!row) throw new Error('The table dataset has no row');
  return row.dataset_id;
};
