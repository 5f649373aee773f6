// For lessons saved on the wrong day or class: move one to another date, or delete them.
import { useState } from 'react';
import { View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Dialog } from '../ui/Dialog.jsx';
import { layout } from '../ui/layout.js';
import { slotsOfForm } from './form.js';

export function LessonActions({ form, onMove, onDelete }) {
  const { t, format } = useTexts();
  const [asking, setAsking] = useState(false);
  const count = form.lessons.length;
  const remove = () => {
    setAsking(false);
    onDelete();
  };
  return (
    <View style={layout.wrap}>
      {onMove && (
        <Button
          look="outline"
          icon="calendar-arrow-right"
          label={t('attendance.move')}
          onPress={onMove}
          style={layout.grow}
        />
      )}
      <Button
        look="outline"
        color="bad"
        icon="delete-outline"
        label={t('attendance.delete', { count })}
        onPress={() => setAsking(true)}
        style={layout.grow}
      />
      {asking && (
        <Dialog
          title={t('attendance.deleteTitle', { count })}
          text={t('attendance.deleteText', {
            count,
            slots: format.list(slotsOfForm(form)),
            date: format.day(form.date),
          })}
          actions={[{ look: 'danger', label: t('common.delete'), onPress: remove }]}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
