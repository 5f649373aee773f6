// The top of To do: records that will not reach the school system unless she acts, whatever their period.
import { ConflictList } from '../outbox/ConflictList.jsx';
import { useUnsent } from '../outbox/reads.js';
import { sectionOf, UnsentSection } from '../outbox/UnsentSection.jsx';
import { Spinner } from '../ui/States.jsx';

/** Its children follow it, and wait for it, so that they are not pushed down under her thumb. */
export function Setbacks({ classId, children }) {
  const { groups, conflicts } = useUnsent();
  if (!groups) return <Spinner />;
  const isAsked = (group) => !classId || group.classId === classId;
  return (
    <>
      <ConflictList conflicts={conflicts.filter(isAsked)} />
      {['rejected', 'unassigned'].map((section) => (
        <UnsentSection
          key={section}
          section={section}
          groups={groups.filter((group) => isAsked(group) && sectionOf(group) === section)}
        />
      ))}
      {children}
    </>
  );
}
