// After a justification: what changed, and the way to take it back, which stays for as long as she does.
import { View } from 'react-native';
import { useWrite } from '../data/useWrite.js';
import { useTexts } from '../i18n/useTexts.js';
import { goBack } from '../links.js';
import { AttentionNotice } from '../outbox/AttentionNotice.jsx';
import { SyncNotice } from '../outbox/SyncNotice.jsx';
import { Button } from '../ui/Button.jsx';
import { layout } from '../ui/layout.js';
import { Notice } from '../ui/Notice.jsx';
import { Page } from '../ui/Screen.jsx';
import { useToast } from '../ui/Toast.jsx';
import { undoJustification } from './justifying.js';
import { JustifyLessons } from './JustifyLessons.jsx';

export function Justified({ profile, saved, onUndone }) {
  const { t } = useTexts();
  const write = useWrite();
  const toast = useToast();
  function report(undone) {
    const left = saved.length - undone.length;
    toast(left > 0 ? t('students.justify.notUndone', { count: left }) : t('students.justify.undone'));
    onUndone();
  }
  const undo = () => write((store) => undoJustification(store, profile, saved), report);
  return (
    <Page>
      <Notice tone="good" text={t('students.justify.saved', { count: saved.length })} />
      {/* Not in a footer, where the second half of a double tap on Justify would land on them. */}
      <View style={layout.wrap}>
        <Button look="outline" icon="undo" label={t('common.undo')} style={layout.grow} onPress={undo} />
        <Button label={t('common.done')} style={layout.grow} onPress={goBack} />
      </View>
      <AttentionNotice classId={profile.classroom.id} />
      <SyncNotice />
      <JustifyLessons
        items={saved.map(({ data }) => ({ lesson: data }))}
        badge={{ tone: 'good', icon: 'check-bold', label: t('students.day.justified') }}
      />
    </Page>
  );
}
