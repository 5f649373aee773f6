// Shares a record as a text file, so that the school office can enter what the app can no longer send.
import { strToU8 } from 'fflate';
import { classTitle } from '../classes/wording.js';
import { useShare } from '../data/useShare.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { recordFields, recordTitle } from './wording.js';

// Without this mark, some viewers guess another encoding and garble the accents.
const UTF8_MARK = '\uFEFF';

export function ShareRecordButton({ group, datas, style }) {
  const texts = useTexts();
  const words = { title: recordTitle(texts, group), fields: recordFields(texts, group, datas) };
  return <ShareFieldsButton classroom={group.classroom} {...words} style={style} />;
}

export function ShareFieldsButton({ classroom, title, fields, style }) {
  const texts = useTexts();
  const { share, sharing } = useShare();

  function shareText(files) {
    const lines = [
      dotted(classroom.school.name, classTitle(classroom)),
      title,
      '',
      ...fields.map(({ label, value }) => `${label}: ${value}`),
    ];
    const bytes = strToU8(`${UTF8_MARK}${lines.join('\n')}\n`);
    return files.share({
      name: texts.t('outbox.fileName'),
      bytes,
      mimeType: 'text/plain',
      uti: 'public.plain-text',
      title,
    });
  }

  return (
    <Button
      look="outline"
      icon="share-variant-outline"
      label={texts.t('common.share')}
      busy={sharing}
      onPress={() => share(shareText)}
      style={style}
    />
  );
}
