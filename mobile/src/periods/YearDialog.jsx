// One student's year: each period, the arithmetic of the average, and the proof of the grade still needed.
import { displayName, formOf, isNumeric, yearRule } from '@caderneta/core';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { Dialog } from '../ui/Dialog.jsx';
import { Text } from '../ui/Text.jsx';
import { briefValue, outlookText, workingLines } from './wording.js';
import { Term, Working } from './Working.jsx';

function Period({ rule, part }) {
  const texts = useTexts();
  const { t, format } = texts;
  const { period, phase, standing, value, counted } = part;
  const numeric = isNumeric(rule);
  const { graded, expected, source, incomplete } = standing ?? {};
  return (
    <>
      <Term
        name={period.name}
        detail={dotted(
          numeric && t('common.weight', { weight: format.number(period.weight) }),
          phase !== 'finished' && t(`periods.year.phase.${phase}`),
          value !== null && incomplete && t('periods.flag.incomplete', { graded, expected }),
          source === 'recovery' && t('periods.source.recovery'),
          numeric && !counted && phase !== 'toCome' && t('periods.year.leftOut'),
        )}
        value={briefValue(texts, rule, value)}
      />
      {formOf(rule) === 'descriptive' && value !== null && <Text selectable>{value}</Text>}
    </>
  );
}

const weighed = (parts) => parts.map(({ value, period }) => ({ value, weight: period.weight }));

/** The average with the grade that settles the outlook in each period left: the one needed, the lowest or the highest. */
function Proof({ rule, counted, outlook, lead }) {
  const texts = useTexts();
  const value = outlook.needed ?? (outlook.status === 'safe' ? rule.min : rule.max);
  const parts = [
    ...counted.filter(({ period }) => !outlook.left.includes(period)),
    ...outlook.left.map((period) => ({ period, value })),
  ];
  return (
    <Working
      title={dotted(lead, outlookText(texts, rule, outlook))}
      lines={workingLines(texts, yearRule(rule), weighed(parts))}
    />
  );
}

export function YearDialog({ classroom, year, onClose }) {
  const texts = useTexts();
  const { t } = texts;
  const { rule } = classroom;
  const { student, periods, average, provisional, outlook, ifKept } = year;
  const counted = periods.filter((part) => part.counted);
  function openStudent() {
    onClose();
    openClass(classroom.id, 'students/[studentId]', { studentId: student.id });
  }
  return (
    <Dialog
      title={displayName(student)}
      closeLabel={t('common.close')}
      actions={[{ look: 'outline', label: t('periods.year.toStudent'), onPress: openStudent }]}
      onClose={onClose}
    >
      {periods.map((part) => (
        <Period key={part.period.id} rule={rule} part={part} />
      ))}
      {average !== null && (
        <Working
          title={t(provisional ? 'periods.year.averageSoFar' : 'periods.year.average')}
          lines={workingLines(texts, yearRule(rule), weighed(counted))}
        />
      )}
      {outlook?.left.length > 0 && <Proof rule={rule} counted={counted} outlook={outlook} />}
      {ifKept?.left.length > 0 && (
        <Proof rule={rule} counted={counted} outlook={ifKept} lead={t('periods.year.ifKept')} />
      )}
      <Text kind="small">{t('periods.year.lastWord')}</Text>
    </Dialog>
  );
}
