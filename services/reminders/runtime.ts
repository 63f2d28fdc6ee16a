type ReminderRuntime = {
  /** Each key describes what the scheduler last received. Null, as after a start, makes the next sync send it all. */
  armedStatusKey: string | null;
  labelsKey: string | null;
  refillPlanKey: string | null;
  hasSyncFailure: boolean;
};

/** In-memory state that lives as long as the process. */
export const createReminderRuntime = (): ReminderRuntime => ({
  armedStatusKey: null,
  labelsKey: null,
  refillPlanKey: null,
  hasSyncFailure: false,
});
