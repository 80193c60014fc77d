export class StorageFullError extends Error {
  constructor(readonly requiredBytes: number) {
    super(`Installing the library requires ${requiredBytes} free bytes.`);
  }
}

export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number) {
    super(
      `User schema version ${schemaVersion} is newer than this app supports.`,
    );
  }
}

// The native libraries pass on SQLite's and the system's messages, but no codes.

export function isCorruptionError(error: unknown): boolean {
  return /malformed|not a database|file format|corrupt|vtable constructor failed/i.test(
    String(error),
  );
}

export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|no space left|disk is full|quota/i.test(String(error));
}
