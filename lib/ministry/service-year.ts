import { getMonthOfYear, type IsoMonth } from '@/lib/dates/calendar';

/** The calendar year in whose September the service year starts. */
export type ServiceYear = number;

const SEPTEMBER = 9;

export function getServiceYear(month: IsoMonth): ServiceYear {
  const year = Number(month.slice(0, 4));
  return getMonthOfYear(month) >= SEPTEMBER ? year : year - 1;
}

export function getFirstMonth(serviceYear: ServiceYear): IsoMonth {
  return `${serviceYear}-09`;
}

export function getLastMonth(serviceYear: ServiceYear): IsoMonth {
  return `${serviceYear + 1}-08`;
}

export function listMonths(serviceYear: ServiceYear): IsoMonth[] {
  return [
    ...['09', '10', '11', '12'].map((month) => `${serviceYear}-${month}`),
    ...['01', '02', '03', '04', '05', '06', '07', '08'].map(
      (month) => `${serviceYear + 1}-${month}`
    ),
  ];
}

export function formatServiceYear(serviceYear: ServiceYear): string {
  return `${serviceYear}/${serviceYear + 1}`;
}
