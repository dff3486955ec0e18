import type { TFunction } from 'i18next';
import { MAX_FILE_MEGABYTES } from './backup';
import type { BackupProblem, RecordLocation } from './backup-error';

const MAX_QUOTE_LENGTH = 40;

function truncateText(text: string): string {
  return text.length > MAX_QUOTE_LENGTH ? `${text.slice(0, MAX_QUOTE_LENGTH)}…` : text;
}

function describeRecord({ table, recordNumber, recordKey }: RecordLocation, t: TFunction): string {
  const text = t('backup.problem.record', { table: t(`backup.table.${table}`), recordNumber });
  return recordKey === '' ? text : `${text} (${truncateText(recordKey)})`;
}

function describeCause(problem: BackupProblem, t: TFunction): string {
  switch (problem.cause) {
    case 'missingTable':
      return t('backup.problem.missingTable', { table: t(`backup.table.${problem.table}`) });
    case 'invalidField': {
      const { field, value } = problem;
      return value === undefined
        ? t('backup.problem.missingField', { field })
        : t('backup.problem.invalidField', { field, value: truncateText(JSON.stringify(value)) });
    }
    case 'duplicateRecord':
    case 'conflictingRecord':
      return t(`backup.problem.${problem.cause}`, { otherNumber: problem.otherNumber });
    case 'tooLarge':
      return t('backup.problem.tooLarge', { megabytes: MAX_FILE_MEGABYTES });
    default:
      return t(`backup.problem.${problem.cause}`);
  }
}

/** `location` names the record at fault, and is null for a problem outside the tables. */
export function describeProblem(problem: BackupProblem, t: TFunction) {
  const record = 'record' in problem ? problem.record : null;
  return { location: record && describeRecord(record, t), cause: describeCause(problem, t) };
}
