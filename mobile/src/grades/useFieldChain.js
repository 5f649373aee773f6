// The cursor's way through a list of students' grade fields.
import { useEffect, useState } from 'react';
import { createFieldChain } from './fieldChain.js';

/**
 * Spread `chain.listProps` on the RollList, and hand `chain` to each field and to NextButton. Next stops at
 * the students for whom `isOpen(student)` holds. `firstId` takes the cursor on opening.
 */
export function useFieldChain(students, isOpen, { firstId = null, onEnter }) {
  const [chain] = useState(() => {
    const created = createFieldChain(onEnter);
    created.focus(firstId);
    return created;
  });
  useEffect(
    () => chain.arrange(students.map((student) => ({ id: student.id, open: isOpen(student) }))),
    [chain, students, isOpen],
  );
  return chain;
}
