// All that is on this phone and not in the school system, by the reason why.
import { useTexts } from '../../../src/i18n/useTexts.js';
import { ConflictList } from '../../../src/outbox/ConflictList.jsx';
import { useUnsent } from '../../../src/outbox/reads.js';
import { SyncNotice } from '../../../src/outbox/SyncNotice.jsx';
import { SyncNowButton, useLastSyncText } from '../../../src/outbox/SyncNowButton.jsx';
import { sectionOf, SECTIONS, UnsentSection } from '../../../src/outbox/UnsentSection.jsx';
import { Page, Screen } from '../../../src/ui/Screen.jsx';
import { EmptyState, Spinner } from '../../../src/ui/States.jsx';

export default function Unsent() {
  const { t } = useTexts();
  const lastSync = useLastSyncText();
  const { groups, conflicts } = useUnsent();
  return (
    <Screen title={t('outbox.title')} subtitle={lastSync}>
      {groups && conflicts ? (
        <Page>
          <SyncNotice />
          {groups.length + conflicts.length === 0 && (
            <EmptyState icon="cloud-check-outline" title={t('outbox.empty')} text={t('outbox.emptyText')} />
          )}
          <SyncNowButton look="outline" />
          <ConflictList conflicts={conflicts} />
          {Object.keys(SECTIONS).map((section) => (
            <UnsentSection
              key={section}
              section={section}
              groups={groups.filter((group) => sectionOf(group) === section)}
            />
          ))}
        </Page>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
