// Roll call. Params: `date`, `slots` ("1", or "1,2" for a double lesson), and readOpening's `conflict`, `move` and `from`.
import { isDate, localDate } from '@caderneta/core';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState } from 'react';
import { readOpening } from '../../../../src/attendance/opening.js';
import { RollCallForm } from '../../../../src/attendance/RollCallForm.jsx';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useReadOnce, useWithDeleted } from '../../../../src/data/reads.js';
import { useDevice } from '../../../../src/deviceParts.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../src/links.js';
import { Spinner } from '../../../../src/ui/States.jsx';

export default function RollCall() {
  useKeepAwake('roll-call', { suppressDeactivateWarnings: true });
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('attendance.title')}>
      <Chosen classroom={classroom} />
    </ClassScreen>
  );
}

function Chosen({ classroom }) {
  const { newId } = useDevice();
  const params = useParams();
  // Fixed at opening, so that midnight does not swap the form under her.
  const [openedOn] = useState(() => localDate());
  const choice = {
    date: isDate(params.date) ? params.date : openedOn,
    slots: [...new Set(params.slots?.match(/[1-9]\d?/g))].map(Number),
    conflict: params.conflict,
    move: params.move,
    from: params.from,
  };
  const opening = useReadOnce([classroom.id, choice], (store) =>
    readOpening(store, classroom, choice, newId),
  );
  const entries = useWithDeleted(classroom.id, 'lesson', { prefix: choice.date });
  if (!opening || !entries) return <Spinner />;
  return (
    <RollCallForm
      key={JSON.stringify(choice)}
      classroom={classroom}
      opening={opening}
      entries={entries}
      onChoose={(next) => router.setParams(next)}
    />
  );
}
