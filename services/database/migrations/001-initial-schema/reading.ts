export const READING_TABLES = `
CREATE TABLE readingPlans (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('continuous', 'ntFirst', 'custom', 'free')),
  lengthDays INTEGER NOT NULL CHECK (lengthDays BETWEEN 30 AND 1825),
  startDate TEXT NOT NULL CHECK (startDate IS date(startDate, '+0 days')),
  bookOrder TEXT NOT NULL CHECK (json_type(bookOrder) = 'array'),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  savedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE UNIQUE INDEX oneActivePlan ON readingPlans (active) WHERE active = 1;

CREATE TABLE chapterReads (
  cycle INTEGER NOT NULL CHECK (cycle >= 1),
  bookCode TEXT NOT NULL,
  chapter INTEGER NOT NULL CHECK (chapter BETWEEN 1 AND 150),
  readAt TEXT NOT NULL,
  PRIMARY KEY (cycle, bookCode, chapter)
) STRICT, WITHOUT ROWID;

CREATE TABLE memorialReads (
  year INTEGER NOT NULL,
  passageId TEXT NOT NULL,
  readAt TEXT NOT NULL,
  PRIMARY KEY (year, passageId)
) STRICT, WITHOUT ROWID;

CREATE TABLE cachedChapters (
  translationId TEXT NOT NULL,
  bookCode TEXT NOT NULL,
  chapter INTEGER NOT NULL,
  content TEXT NOT NULL,
  PRIMARY KEY (translationId, bookCode, chapter)
) STRICT;
`;
