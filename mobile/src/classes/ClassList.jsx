// Her classes by school, each with its sync badge.
import { Fragment } from 'react';
import { groupsOf } from '../groups.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { CountsBadge } from '../outbox/SyncBadge.jsx';
import { RowCard } from '../ui/Card.jsx';
import { Heading } from '../ui/Heading.jsx';
import { Row } from '../ui/Row.jsx';
import { bySchoolAndName, classTitle } from './wording.js';

export function ClassList({ classes, counts }) {
  return groupsOf([...classes].sort(bySchoolAndName), (row) => row.schoolId).map((rows) => (
    <Fragment key={rows[0].schoolId}>
      <Heading>{rows[0].school.name}</Heading>
      <RowCard>
        {rows.map((row) => (
          <ClassRow key={row.id} row={row} counts={counts[row.id]} />
        ))}
      </RowCard>
    </Fragment>
  ));
}

// A component of its own, so that a save redraws one class's row.
function ClassRow({ row, counts }) {
  const { t } = useTexts();
  return (
    <Row
      title={classTitle(row)}
      detail={dotted(row.grade, t(`common.shift.${row.shift}`))}
      end={<CountsBadge counts={counts} partial={row.partial} />}
      onPress={() => openClass(row.id)}
    />
  );
}
