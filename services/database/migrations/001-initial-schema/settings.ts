export const SETTINGS_TABLES = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT NOT NULL DEFAULT '' CHECK (length(name) <= 60),
  locale TEXT CHECK (locale IN ('en', 'de', 'fr')),
  appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
  roundingMinutes INTEGER NOT NULL DEFAULT 15 CHECK (roundingMinutes IN (1, 5, 15)),
  reminderEnabled INTEGER NOT NULL DEFAULT 0 CHECK (reminderEnabled IN (0, 1)),
  reminderTime TEXT NOT NULL DEFAULT '08:00'
    CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24:00'),
  iconId TEXT NOT NULL DEFAULT 'default',
  readerFontSize INTEGER NOT NULL DEFAULT 18 CHECK (readerFontSize BETWEEN 14 AND 30),
  currentCycle INTEGER NOT NULL DEFAULT 1 CHECK (currentCycle >= 1),
  reportIncludesPlacements INTEGER NOT NULL DEFAULT 1 CHECK (reportIncludesPlacements IN (0, 1)),
  reportIncludesPublisherHours INTEGER NOT NULL DEFAULT 1
    CHECK (reportIncludesPublisherHours IN (0, 1)),
  earlierTotalsAnsweredYear INTEGER,
  onboardingCompleted INTEGER NOT NULL DEFAULT 0 CHECK (onboardingCompleted IN (0, 1))
) STRICT;

INSERT INTO settings (id) VALUES (1);
`;
