// On a class's home: the period's figures, and who needs attention.
import { useToday } from '../data/useClock.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Figure, Figures } from '../ui/Figure.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Notice } from '../ui/Notice.jsx';
import { NeedsAttention } from './NeedsAttention.jsx';
import { useOverview } from './useOverview.js';

function datesText({ t, format }, { startDate, endDate }, today) {
  if (today < startDate) return t('students.period.starts', { date: format.day(startDate) });
  return t(today > endDate ? 'students.period.ended' : 'students.period.until', {
    date: format.day(endDate),
  });
}

/** `children` go under it once its height is known, so that they never move under her thumb. */
export function PeriodOverview({ classroom, children }) {
  const texts = useTexts();
  const { t, format } = texts;
  const today = useToday();
  const { period, overview } = useOverview(classroom);
  if (classroom.partial) {
    return (
      <>
        <Notice tone="navy" icon="cloud-download-outline" text={t('students.arriving')} />
        {children}
      </>
    );
  }
  return (
    <>
      {period && (
        <>
          <Heading>{dotted(period.name, datesText(texts, period, today))}</Heading>
          <Figures>
            <Figure label={t('students.attendance')} value={overview && format.percent(overview.percent)} />
            <Figure
              label={t('students.period.lessons')}
              value={
                overview &&
                t('students.period.recordedOf', { recorded: overview.recorded, due: overview.due })
              }
            />
          </Figures>
        </>
      )}
      {overview && <NeedsAttention rule={classroom.rule} period={period} attention={overview.attention} />}
      {overview && children}
    </>
  );
}
