// What a form says about its draft: that an earlier one is back, and that the phone could not store it.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { corners } from '../theme.js';
import { Notice } from '../ui/Notice.jsx';
import { useToast } from '../ui/Toast.jsx';

/** `outdated` means that the record was changed by someone, or somewhere, else since the draft began. */
export function RestoredDraftNotice({ draft, outdated = false }) {
  const { t } = useTexts();
  const toast = useToast();
  const [showing, setShowing] = useState(draft.status === 'kept');
  if (showing && draft.status === 'clean') setShowing(false);
  if (!showing) return null;

  const discard = () => {
    const { form } = draft;
    draft.discard();
    toast(t('common.draft.discarded'), { onUndo: () => draft.change(() => form) });
  };
  return (
    <Notice
      tone={outdated ? 'waiting' : 'navy'}
      icon="file-restore-outline"
      text={t(outdated ? 'common.draft.outdated' : 'common.draft.restored')}
      actions={[{ label: t('common.draft.discard'), onPress: discard }]}
    />
  );
}

/** Goes in the form's Footer, where she is looking when Save fails. */
export function StorageNotice({ draft: { status } }) {
  const { t } = useTexts();
  if (status !== 'saveFailed' && status !== 'draftFailed') return null;
  return (
    <View style={styles.wide}>
      <Notice pinned tone="bad" text={t(`common.${status}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ wide: { width: '100%', borderRadius: corners.card, overflow: 'hidden' } });
