// The frame of every screen under a class: it loads the class, and says so when it is no longer hers.
import { router } from 'expo-router';
import { useClassroom } from '../data/reads.js';
import { useTexts } from '../i18n/useTexts.js';
import { useParams } from '../links.js';
import { SyncNowButton } from '../outbox/SyncNowButton.jsx';
import { Button } from '../ui/Button.jsx';
import { Page, Screen } from '../ui/Screen.jsx';
import { EmptyState, Spinner } from '../ui/States.jsx';
import { classTitle } from './wording.js';

/** The class in the route: undefined while it loads, null when it is not assigned. */
export const useRouteClassroom = () => useClassroom(useParams().classId);

/**
 * Its children show once `classroom` is there. A screen of totals sets `needsHistory`: over a history that
 * has only partly arrived, its numbers would be wrong. Other props go to the Header.
 */
export function ClassScreen({ classroom, needsHistory = false, children, ...header }) {
  let content = children;
  if (classroom === undefined) content = <Spinner />;
  else if (classroom === null) content = <NotAssigned />;
  else if (needsHistory && classroom.partial) content = <HistoryOnItsWay />;
  return (
    <Screen subtitle={classroom && classTitle(classroom)} {...header}>
      {content}
    </Screen>
  );
}

function NotAssigned() {
  const { t } = useTexts();
  return (
    <Page>
      <EmptyState icon="account-off-outline" title={t('outbox.unassigned')} text={t('classes.notAssigned')}>
        <Button label={t('common.toClasses')} onPress={() => router.dismissTo('/classes')} />
      </EmptyState>
    </Page>
  );
}

function HistoryOnItsWay() {
  const { t } = useTexts();
  return (
    <Page>
      <EmptyState
        icon="cloud-download-outline"
        title={t('classes.partial.title')}
        text={t('classes.partial.text')}
      >
        <SyncNowButton />
      </EmptyState>
    </Page>
  );
}
