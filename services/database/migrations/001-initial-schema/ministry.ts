export const MINISTRY_TABLES = `
CREATE TABLE dayEntries (
  date TEXT PRIMARY KEY CHECK (date IS date(date, '+0 days')),
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 0 AND 1440),
  creditMinutes INTEGER NOT NULL CHECK (creditMinutes BETWEEN 0 AND 1440),
  placements INTEGER NOT NULL CHECK (placements BETWEEN 0 AND 999),
  studies INTEGER NOT NULL CHECK (studies BETWEEN 0 AND 99),
  note TEXT NOT NULL CHECK (length(note) <= 500),
  updatedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE monthlyReports (
  month TEXT PRIMARY KEY CHECK (month IS strftime('%Y-%m', month || '-01')),
  declaredMinutes INTEGER NOT NULL DEFAULT 0 CHECK (declaredMinutes BETWEEN 0 AND 44640),
  creditCountsInFull INTEGER NOT NULL DEFAULT 0 CHECK (creditCountsInFull IN (0, 1)),
  participatedWithoutActivity INTEGER NOT NULL DEFAULT 0
    CHECK (participatedWithoutActivity IN (0, 1)),
  confirmedStudies INTEGER CHECK (confirmedStudies BETWEEN 0 AND 999),
  remarks TEXT NOT NULL DEFAULT '' CHECK (length(remarks) <= 500),
  sentAt TEXT,
  sentParticipated INTEGER CHECK (sentParticipated IN (0, 1)),
  sentMinutes INTEGER CHECK (sentMinutes >= 0),
  sentCreditMinutes INTEGER CHECK (sentCreditMinutes >= 0),
  sentPlacements INTEGER CHECK (sentPlacements >= 0),
  sentStudies INTEGER CHECK (sentStudies >= 0),
  updatedAt TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE roleSettings (
  id TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('publisher', 'auxiliary', 'regular', 'special')),
  fromMonth TEXT NOT NULL CHECK (fromMonth IS strftime('%Y-%m', fromMonth || '-01')),
  monthlyGoalHours INTEGER NOT NULL CHECK (
    CASE role
      WHEN 'publisher' THEN monthlyGoalHours = 0
      WHEN 'auxiliary' THEN monthlyGoalHours IN (15, 30)
      ELSE monthlyGoalHours BETWEEN 1 AND 300
    END
  ),
  isSingleMonthOverride INTEGER NOT NULL CHECK (isSingleMonthOverride IN (0, 1)),
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (isSingleMonthOverride, fromMonth)
) STRICT, WITHOUT ROWID;
`;
