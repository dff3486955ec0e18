export const QUIZ_TABLES = `
CREATE TABLE quizAttempts (
  id TEXT PRIMARY KEY,
  bookCode TEXT NOT NULL,
  chapter INTEGER NOT NULL CHECK (chapter BETWEEN 1 AND 150),
  cycle INTEGER NOT NULL CHECK (cycle >= 1),
  score INTEGER NOT NULL CHECK (score BETWEEN 0 AND total),
  total INTEGER NOT NULL CHECK (total BETWEEN 3 AND 5),
  pointsAwarded INTEGER NOT NULL CHECK (pointsAwarded = iif(isReplay, 0, score * 10)),
  isReplay INTEGER NOT NULL CHECK (isReplay IN (0, 1)),
  takenAt TEXT NOT NULL,
  takenDate TEXT NOT NULL CHECK (takenDate IS date(takenDate, '+0 days'))
) STRICT;

CREATE UNIQUE INDEX oneScoringAttempt ON quizAttempts (cycle, bookCode, chapter)
  WHERE isReplay = 0;
CREATE INDEX attemptsByDay ON quizAttempts (unixepoch(takenDate) / 86400, pointsAwarded);

CREATE TABLE badges (code TEXT PRIMARY KEY, earnedAt TEXT NOT NULL) STRICT, WITHOUT ROWID;
`;
