// The contents that a lesson can take over, each one tap away. They are read only while this is open.
import { useRead } from '../data/reads.js';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { Dialog } from '../ui/Dialog.jsx';
import { Row } from '../ui/Row.jsx';
import { Spinner } from '../ui/States.jsx';
import { Text } from '../ui/Text.jsx';
import { readSuggestions } from './suggestions.js';

/** `onTake` gets `{ content, skills }`. */
export function ContentSuggestions({ classroom, date, slot, onTake, onClose }) {
  const { t, format } = useTexts();
  const suggestions = useRead(['contents', classroom.id, date, slot], { topics: ['lesson'] }, (store) =>
    readSuggestions(store, classroom, { date, slot }),
  );
  const take = ({ content, skills }) => {
    onClose();
    onTake({ content, skills });
  };
  return (
    <Dialog
      flush
      title={t('reuse.content.title')}
      text={suggestions?.length === 0 && t('reuse.content.none')}
      onClose={onClose}
    >
      {suggestions?.map((each, index) => (
        <Row
          key={index}
          icon={each.own ? 'history' : 'account-group-outline'}
          title={dotted(each.own ? t('reuse.content.last') : each.className, format.weekdayAndDay(each.date))}
          chevron={false}
          onPress={() => take(each)}
        >
          <Text numberOfLines={3}>{each.content}</Text>
          {each.skills.length > 0 && (
            <Text kind="small" numberOfLines={2}>
              {each.skills.join(', ')}
            </Text>
          )}
        </Row>
      )) ?? <Spinner />}
    </Dialog>
  );
}
