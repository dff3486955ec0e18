import { addMonths, type IsoMonth } from '@/lib/dates/calendar';

/** The calendar year in whose September the service year starts. */
export type ServiceYear = number;

const SEPTEMBER = 9;
const MONTHS_PER_YEAR = 12;

export function getServiceYear(month: IsoMonth): ServiceYear {
  const year = Number(month.slice(0, 4));
  return Number(month.slice(5, 7)) >= SEPTEMBER ? year : year - 1;
}

export function getFirstMonth(serviceYear: ServiceYear): IsoMonth {
  return `${serviceYear}-09`;
}

export function getLastMonth(serviceYear: ServiceYear): IsoMonth {
  return `${serviceYear + 1}-08`;
}

export function listMonths(serviceYear: ServiceYear): IsoMonth[] {
  const firstMonth = getFirstMonth(serviceYear);
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(firstMonth, index));
}

export function formatServiceYear(serviceYear: ServiceYear): string {
  return `${serviceYear}/${serviceYear + 1}`;
}
