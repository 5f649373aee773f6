// The lessons of a justification, a line for each day.
import { slotsText } from '../attendance/wording.js';
import { groupsOf } from '../groups.js';
import { useTexts } from '../i18n/useTexts.js';
import { problemText } from '../i18n/problemText.js';
import { Badge } from '../ui/Badge.jsx';
import { RowCard } from '../ui/Card.jsx';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';

/** `items` are `{ lesson, problem? }`, and `badge` has Badge's props. */
export function JustifyLessons({ items, badge }) {
  const texts = useTexts();
  return (
    <RowCard>
      {groupsOf(items, ({ lesson, problem }) => [lesson.date, problem?.code]).map((day) => {
        const [{ lesson, problem }] = day;
        const slots = day.map((item) => item.lesson.slot);
        return (
          <Row
            key={`${lesson.date}/${lesson.slot}`}
            title={texts.format.weekdayAndDay(lesson.date)}
            detail={slotsText(texts, slots)}
            end={<Badge {...badge} />}
          >
            {problem && <Text kind="small">{problemText(texts, problem)}</Text>}
          </Row>
        );
      })}
    </RowCard>
  );
}
