import type { BackupProblem } from '@/types/backup';

export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup rejected: ${JSON.stringify(problem)}`);
    this.name = 'BackupError';
    this.problem = problem;
  }
}

/** Returns null for an error that the file's content did not cause. */
export function getBackupProblem(error: unknown): BackupProblem | null {
  return error instanceof BackupError ? error.problem : null;
}

export function assertWithinLimit(
  sizeBytes: number,
  limitBytes: number,
  entryName: string | null = null,
): void {
  if (sizeBytes > limitBytes) {
    throw new BackupError({ kind: 'tooLarge', entryName, limitBytes });
  }
}
