export class DatabaseKeyMissingError extends Error {
  override name = 'DatabaseKeyMissingError';

  constructor() {
    super('The database exists, but the secure store has no item with key=databaseKey');
  }
}

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`storedVersion=${storedVersion} is newer than supportedVersion=${supportedVersion}`);
  }
}
