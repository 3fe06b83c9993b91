export class StorageWriteError extends Error {
  override name = 'StorageWriteError';

  constructor(
    target: string,
    readonly cause: unknown,
  ) {
    super(`Write to ${target} failed`);
  }
}

export class RecordTooLargeError extends Error {
  override name = 'RecordTooLargeError';
}

export class NewerSchemaVersionError extends Error {
  override name = 'NewerSchemaVersionError';
}
