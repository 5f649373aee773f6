// The frame of a screen about one unsent record or conflict, which a sync may settle while she looks at it.
import { classTitle } from '../classes/wording.js';
import { useTexts } from '../i18n/useTexts.js';
import { goBack, useParams } from '../links.js';
import { Button } from '../ui/Button.jsx';
import { Page, Screen } from '../ui/Screen.jsx';
import { EmptyState, Spinner } from '../ui/States.jsx';
import { recordTitle } from './wording.js';

/** Finds the route's `id` among `groups`, and gives that group to `Details`. */
export function GroupScreen({ groups, Details }) {
  const texts = useTexts();
  const { id } = useParams();
  const group = groups?.find((each) => each.id === id);
  return (
    <Screen
      title={group ? recordTitle(texts, group) : texts.t('outbox.title')}
      subtitle={group && classTitle(group.classroom)}
    >
      {!groups && <Spinner />}
      {group && <Details group={group} />}
      {groups && !group && (
        <Page>
          <EmptyState icon="sync" title={texts.t('outbox.movedOn')} text={texts.t('outbox.movedOnText')}>
            <Button label={texts.t('outbox.toList')} onPress={goBack} />
          </EmptyState>
        </Page>
      )}
    </Screen>
  );
}
