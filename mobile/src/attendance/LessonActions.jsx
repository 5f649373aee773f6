// For a lesson saved on the wrong day: move it to another date, or delete it.
import { useState } from 'react';
import { View } from 'react-native';
import { useWrite } from '../data/useWrite.js';
import { saveEdits } from '../db/edits.js';
import { useTexts } from '../i18n/useTexts.js';
import { goBack } from '../links.js';
import { Button } from '../ui/Button.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { layout } from '../ui/layout.js';
import { useToast } from '../ui/Toast.jsx';
import { removalOf } from './form.js';

export function LessonActions({ entry, draftName, onMove }) {
  const { t, format } = useTexts();
  const write = useWrite();
  const toast = useToast();
  const [asking, setAsking] = useState(false);

  function remove() {
    const { edits, discard } = removalOf(entry);
    setAsking(false);
    write(
      (store) => saveEdits(store, edits, { discard, dropDrafts: [draftName] }),
      () => {
        toast(t('attendance.deleted'));
        goBack();
      },
    );
  }

  return (
    <View style={layout.wrap}>
      <Button
        look="outline"
        icon="calendar-arrow-right"
        label={t('attendance.move')}
        onPress={onMove}
        style={layout.grow}
      />
      <Button
        look="outline"
        color="bad"
        icon="delete-outline"
        label={t('attendance.delete')}
        onPress={() => setAsking(true)}
        style={layout.grow}
      />
      {asking && (
        <Dialog
          title={t('attendance.deleteTitle')}
          text={t('attendance.deleteText', { slot: entry.data.slot, date: format.day(entry.data.date) })}
          actions={[{ look: 'danger', label: t('common.delete'), onPress: remove }]}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
