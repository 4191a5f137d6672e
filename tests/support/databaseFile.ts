import type { TestEnvironment } from './testEnvironment';

/** Resets the connection's pragmas, so call it after the last write. */
export function readDatabaseFileText({ sqlite }: TestEnvironment) {
  return Buffer.from(sqlite.exportBytes()).toString('latin1');
}
