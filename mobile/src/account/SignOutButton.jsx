// Sign out. It removes her data from the phone, so it first names all that would be lost.
import { useState } from 'react';
import { View } from 'react-native';
import { useSession } from '../auth.jsx';
import { useSyncState } from '../data/useSync.js';
import { useWrite } from '../data/useWrite.js';
import { readSignOutCounts } from '../db/unsent.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';

const LOSSES = ['pending', 'rejected', 'conflicts', 'drafts', 'unassigned'];

export function SignOutButton() {
  const { t } = useTexts();
  const { signOut } = useSession();
  const online = useSyncState('online');
  const problem = useSyncState('problem');
  const cutOff = !online || problem === 'unreachable' || problem === 'server';
  const write = useWrite();
  const [counts, setCounts] = useState(null);

  // Cut off from the server she could not sign in again, so that is worth a question too.
  const begin = () =>
    write(async (store) => {
      const unsent = await readSignOutCounts(store);
      if (unsent.total > 0 || cutOff) setCounts(unsent);
      else await signOut();
    });

  function confirm() {
    setCounts(null);
    write(signOut);
  }

  return (
    <>
      <Button look="outline" color="bad" icon="logout" label={t('account.signOut')} onPress={begin} />
      {counts && (
        <Dialog
          title={t('account.signOutTitle')}
          text={t(counts.total > 0 ? 'account.signOutWarning' : 'account.signOutOffline')}
          actions={[{ look: 'danger', label: t('account.signOutAnyway'), onPress: confirm }]}
          onClose={() => setCounts(null)}
        >
          <View style={layout.tight}>
            {LOSSES.filter((name) => counts[name] > 0).map((name) => (
              <Text key={name} kind="strong" color="bad">
                {t(`account.losses.${name}`, { count: counts[name] })}
              </Text>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
