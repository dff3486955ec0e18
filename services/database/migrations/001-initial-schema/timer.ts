export const TIMER_TABLES = `
CREATE TABLE timerSessions (
  id TEXT PRIMARY KEY,
  state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'stopped')),
  startedAt TEXT NOT NULL,
  accumulatedMs INTEGER NOT NULL CHECK (accumulatedMs >= 0),
  lastResumedAt TEXT,
  roundedMinutes INTEGER CHECK (roundedMinutes >= 0),
  targetDate TEXT NOT NULL CHECK (targetDate IS date(targetDate, '+0 days')),
  committedAt TEXT,
  addedMinutes INTEGER CHECK (addedMinutes BETWEEN 0 AND 1440),
  needsReview INTEGER NOT NULL CHECK (needsReview IN (0, 1)),
  CHECK ((state = 'running') = (lastResumedAt IS NOT NULL)),
  CHECK ((state = 'stopped') = (roundedMinutes IS NOT NULL)),
  CHECK ((committedAt IS NULL) = (addedMinutes IS NULL)),
  CHECK (committedAt IS NULL OR state = 'stopped')
) STRICT, WITHOUT ROWID;

CREATE UNIQUE INDEX oneUncommittedSession ON timerSessions ((committedAt IS NULL))
  WHERE committedAt IS NULL;
CREATE INDEX sessionsToReview ON timerSessions (startedAt) WHERE needsReview = 1;

CREATE TABLE appliedTimerCommands (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;
