import { applyFearedOutcome, createEpisode, FOLLOW_UP_DELAY_MS } from '@/domain/episode';
import { upsertEpisode } from '@/services/database/episodeRepository';
import { upsertRow } from '@/services/database/rows';
import type { SqlConnection } from '@/types/database';
import type { Episode } from '@/types/episode';
import type { Evidence, Outcome } from '@/types/evidence';
import { addDuration } from '@/utils/dates';

const DEFAULT_TIMESTAMP = '2027-01-08T10:00:00.000Z';
let idCount = 0;

/** Returns a valid UUID from a counter, so that runs are reproducible. */
export function generateSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildEpisode(overrides: Partial<Episode> = {}): Episode {
  const startedAt = new Date(overrides.startedAt ?? DEFAULT_TIMESTAMP);
  return { ...createEpisode(generateSequentialId(), 'quicklog', startedAt), ...overrides };
}

export function buildEvidence(overrides: Partial<Evidence> = {}): Evidence {
  return {
    id: generateSequentialId(),
    episodeId: null,
    prediction: 'They will stop replying',
    checkAt: DEFAULT_TIMESTAMP,
    outcome: null,
    outcomeNote: null,
    answeredAt: null,
    dismissCount: 0,
    snoozedUntil: null,
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export interface SampleFear {
  text: string;
  outcome?: Outcome;
  outcomeNote?: string;
}

/** Inserts episode with a pending follow-up, or with its evidence when fear has an outcome. */
export async function insertEpisodeWithFear(
  connection: SqlConnection,
  episode: Episode,
  { text, outcome, outcomeNote }: SampleFear,
): Promise<void> {
  const pendingEpisode = applyFearedOutcome(episode, text);
  if (outcome === undefined) {
    await upsertEpisode(connection, pendingEpisode);
    return;
  }
  const checkAt = addDuration(episode.endedAt, FOLLOW_UP_DELAY_MS);
  await upsertEpisode(connection, { ...pendingEpisode, followUpState: 'answered' });
  await upsertRow(
    connection,
    'evidence',
    buildEvidence({
      episodeId: episode.id,
      prediction: text,
      checkAt,
      outcome,
      outcomeNote: outcomeNote ?? null,
      answeredAt: checkAt,
      createdAt: episode.endedAt,
    }),
  );
}
