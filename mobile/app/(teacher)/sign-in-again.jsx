// Sign-in after the session has expired. All her records stay on the phone.
import { router } from 'expo-router';
import { SignInForm } from '../../src/account/SignInForm.jsx';
import { useSession } from '../../src/auth.jsx';
import { useTexts } from '../../src/i18n/useTexts.js';
import { Notice } from '../../src/ui/Notice.jsx';
import { Page, Screen } from '../../src/ui/Screen.jsx';

export default function SignInAgain() {
  const { t } = useTexts();
  const { teacher } = useSession();
  return (
    <Screen title={t('account.signInAgain')} subtitle={teacher.name}>
      <Page>
        <Notice tone="navy" text={t('account.recordsKept')} />
        <SignInForm onSignedIn={() => router.dismissTo('/classes')} />
      </Page>
    </Screen>
  );
}
