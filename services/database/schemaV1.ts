const CATEGORY_VALUES = `('message_unanswered', 'criticism', 'tone', 'exclusion', 'the_wait', 'the_spiral', 'other')`;

/** Column names equal the entities' field names, so that a row needs no mapping. */
export const SCHEMA_V1 = `
CREATE TABLE episodes (
  id TEXT PRIMARY KEY NOT NULL,
  startedAt TEXT NOT NULL,
  endedAt TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL CHECK (utcOffsetMinutes BETWEEN -840 AND 840),
  source TEXT NOT NULL CHECK (source IN ('sos', 'quicklog')),
  category TEXT NOT NULL CHECK (category IN ${CATEGORY_VALUES}),
  triggerId TEXT,
  intensityBefore INTEGER CHECK (intensityBefore BETWEEN 0 AND 10),
  intensityAfter INTEGER CHECK (intensityAfter BETWEEN 0 AND 10),
  note TEXT CHECK (length(note) <= 2000),
  fearedOutcome TEXT CHECK (length(fearedOutcome) <= 2000),
  followUpDueAt TEXT,
  followUpState TEXT NOT NULL CHECK (followUpState IN ('none', 'pending', 'answered', 'dismissed')),
  followUpDismissCount INTEGER NOT NULL CHECK (followUpDismissCount >= 0),
  followUpSnoozedUntil TEXT
) STRICT;
CREATE INDEX episodes_by_start ON episodes (startedAt, id);
CREATE INDEX episodes_by_local_time ON episodes (startedAt, utcOffsetMinutes);
CREATE INDEX episodes_by_category ON episodes (category);
CREATE INDEX episodes_by_trigger ON episodes (triggerId);
CREATE INDEX episodes_pending ON episodes (followUpDueAt) WHERE followUpState = 'pending';

CREATE TABLE custom_triggers (
  id TEXT PRIMARY KEY NOT NULL,
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 200),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE evidence (
  id TEXT PRIMARY KEY NOT NULL,
  episodeId TEXT UNIQUE REFERENCES episodes (id) ON DELETE CASCADE,
  prediction TEXT NOT NULL CHECK (length(prediction) BETWEEN 1 AND 2000),
  checkAt TEXT NOT NULL,
  outcome TEXT CHECK (outcome IN ('happened', 'partly', 'didnt')),
  outcomeNote TEXT CHECK (length(outcomeNote) <= 2000),
  answeredAt TEXT,
  dismissCount INTEGER NOT NULL CHECK (dismissCount >= 0),
  snoozedUntil TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX evidence_by_creation ON evidence (createdAt, id);
CREATE INDEX evidence_by_outcome ON evidence (outcome, answeredAt);
CREATE INDEX evidence_by_answer_time ON evidence (answeredAt);
CREATE INDEX evidence_unanswered ON evidence (checkAt) WHERE outcome IS NULL;

CREATE TABLE drafts (
  id TEXT PRIMARY KEY NOT NULL,
  label TEXT CHECK (length(label) <= 200),
  body TEXT CHECK (length(body) BETWEEN 1 AND 5000),
  createdAt TEXT NOT NULL,
  parkedAt TEXT NOT NULL,
  releaseAt TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('parked', 'released', 'deleted')),
  CHECK ((state = 'deleted') = (body IS NULL))
) STRICT;
CREATE INDEX drafts_by_state ON drafts (state, releaseAt, id);

CREATE TABLE receipts (
  id TEXT PRIMARY KEY NOT NULL,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 2000),
  kind TEXT NOT NULL CHECK (kind IN ('compliment', 'win')),
  photoUri TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX receipts_by_creation ON receipts (createdAt, id);

CREATE TABLE permission_slips (
  id TEXT PRIMARY KEY NOT NULL,
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
  usedCount INTEGER NOT NULL CHECK (usedCount >= 0),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX permission_slips_by_creation ON permission_slips (createdAt, id);

CREATE TABLE plans (
  id TEXT PRIMARY KEY NOT NULL,
  triggerCategory TEXT NOT NULL CHECK (triggerCategory IN ${CATEGORY_VALUES}),
  steps TEXT NOT NULL CHECK (json_array_length(steps) > 0),
  isStarter INTEGER NOT NULL CHECK (isStarter IN (0, 1)),
  updatedAt TEXT
) STRICT;

CREATE TABLE check_ins (
  id TEXT PRIMARY KEY NOT NULL,
  date TEXT NOT NULL UNIQUE,
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  note TEXT CHECK (length(note) <= 200)
) STRICT;

CREATE TABLE safety_plan_items (
  id TEXT PRIMARY KEY NOT NULL,
  part TEXT NOT NULL CHECK (part IN ('warning_signs', 'coping_strategies', 'distractions',
    'personal_contacts', 'professional_contacts', 'safe_environment')),
  sortIndex INTEGER NOT NULL CHECK (sortIndex >= 0),
  text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 200),
  phoneNumber TEXT CHECK (length(phoneNumber) <= 200)
) STRICT;

CREATE TABLE article_reads (
  id TEXT PRIMARY KEY NOT NULL,
  readAt TEXT NOT NULL
) STRICT;

CREATE TABLE unsaved_forms (
  id TEXT PRIMARY KEY NOT NULL,
  json TEXT NOT NULL
) STRICT;
`;
