const USER_TABLES = [
  'settings',
  'dayEntries',
  'monthlyReports',
  'roleSettings',
  'timerSessions',
  'readingPlans',
  'chapterReads',
  'quizAttempts',
  'badges',
  'memorialReads',
];

/** Closing the review of a committed timer session changes no record that the user entered. */
const EDIT_CONDITIONS: Record<string, string> = {
  timerSessionsUPDATE: 'WHEN NEW.needsReview >= OLD.needsReview',
};

const EDIT_TRIGGERS = USER_TABLES.flatMap((table) =>
  ['INSERT', 'UPDATE', 'DELETE'].map(
    (event) => `
CREATE TRIGGER ${table}_${event} AFTER ${event} ON ${table} ${EDIT_CONDITIONS[table + event] ?? ''}
BEGIN
  UPDATE backupState SET revision = revision + 1;
  DELETE FROM importUndo;
END;`
  )
);

/**
 * Every edit of a user table raises `revision` and ends the undo of the last import.
 * An undo restores copies with the columns of their time, so a migration that changes a user table
 * must empty `importUndo`.
 */
export const BACKUP_TABLES = `
CREATE TABLE backupState (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  revision INTEGER NOT NULL DEFAULT 0,
  exportedRevision INTEGER NOT NULL DEFAULT 0,
  lastExportedAt TEXT,
  promptDismissedAt TEXT
) STRICT;

INSERT INTO backupState (id) VALUES (1);

CREATE TABLE importUndo (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  importedAt TEXT NOT NULL,
  lastExportedAt TEXT
) STRICT;
${EDIT_TRIGGERS.join('')}
`;
