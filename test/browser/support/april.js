// A class in April 2026, for specs about dates. The phone's clock is set to Friday the 17th, 22:30 in São Paulo,
// when in UTC it is already Saturday.
import { smallWorld } from '../../../dev/sample/index.js';

export const FRIDAY = '2026-04-17';
export const FRIDAY_NIGHT = new Date('2026-04-17T22:30:00-03:00');

export const aprilWorld = (options) =>
  smallWorld({
    today: FRIDAY,
    students: ['Alice Fontoura', 'Bernardo Klein', 'Cecília Prates', 'Davi Schneider'],
    periods: [
      { startDate: '2026-03-01', endDate: '2026-04-02', closed: true },
      { startDate: '2026-04-03', endDate: '2026-05-30' },
    ],
    days: { '2026-04-03': { isSchoolDay: false, label: 'Sexta-feira Santa' }, '2026-04-08': { slots: 0 } },
    ...options,
  });

export const lessonOn = (date, slot = 1) => ({ classId: 'c1', kind: 'lesson', key: `${date}/${slot}` });
