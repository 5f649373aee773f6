// What each stored database holds: work in every state that an upgrade must not lose.
import { assessmentRecord, periodResultRecord, resultRecord } from '../../../dev/sample/index.js';
import { lesson } from '../scene.js';

const date = '2024-05-20';

export const STORED = {
  world: { today: date, periods: [{ startDate: '2024-05-16', endDate: '2024-05-24' }] },
  pending: [
    lesson('Frações 🍕', { date }),
    assessmentRecord({ date }),
    resultRecord({ numeric: 7.5 }),
    periodResultRecord({ computed: 7.5 }),
  ],
  rejected: lesson('Recusada', { date, slot: 2 }),
  conflict: [lesson('Minha', { date: '2024-05-17' }), lesson('Da secretaria', { date: '2024-05-17' })],
  draft: { classId: 'c1', form: 'rollCall', key: '2024-05-16/1', body: { content: 'Pela met', basedOn: [] } },
};
