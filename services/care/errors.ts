export class RecordNotFoundError extends Error {
  override name = 'RecordNotFoundError';

  constructor(table: string, id: string) {
    super(`No row with id=${id} in table=${table}`);
  }
}

/** Rejects an update that changed no row, so that an edit of a deleted record is not reported as saved. */
export const assertRowChanged = (changedRowCount: number, table: string, id: string): void => {
  if (changedRowCount === 0) throw new RecordNotFoundError(table, id);
};
