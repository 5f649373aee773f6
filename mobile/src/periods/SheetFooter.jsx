// Save while there is typing, and only then the two steps: nothing can be submitted that differs from the screen.
import { StyleSheet } from 'react-native';
import { StorageNotice } from '../data/DraftNotices.jsx';
import { DraftStatus } from '../grades/DraftStatus.jsx';
import { NextButton } from '../grades/NextButton.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { space } from '../theme.js';
import { Button } from '../ui/Button.jsx';
import { layout } from '../ui/layout.js';
import { Footer } from '../ui/Screen.jsx';
import { canTake, rowsAwaiting } from './review.js';

/** `chain` is given where she types grades down the list, and `entering` holds from her first touch on one. */
export function SheetFooter({ sheet, draft, typing, entering, chain, onSave, onStep }) {
  const { t } = useTexts();
  if (typing || entering) {
    return (
      <Footer>
        <StorageNotice draft={draft} />
        <DraftStatus draft={draft} />
        {chain && <NextButton chain={chain} />}
        <Button
          key="save"
          pinned
          label={t(typing ? 'common.save' : 'common.done')}
          onPress={onSave}
          style={layout.grow}
        />
      </Footer>
    );
  }

  const toSubmit = rowsAwaiting(sheet, 'submit');
  if (toSubmit.length === 0) return null;
  const toComplete = rowsAwaiting(sheet, 'complete').length > 0;
  const again = toSubmit.every(({ state }) => state === 'rejected');
  // A step taken while an earlier save is still being written would be dropped without a word.
  const disabled = draft.status === 'saving' || !canTake(sheet, 'submit');
  return (
    <Footer>
      <StorageNotice draft={draft} />
      {toComplete && (
        <Button
          pinned
          look="outline"
          label={t('periods.complete.action')}
          disabled={disabled}
          onPress={() => onStep('complete')}
          style={[layout.half, styles.step]}
        />
      )}
      <Button
        pinned
        look={toComplete ? 'solid' : 'gold'}
        label={t(again ? 'periods.submit.again' : 'periods.submit.action')}
        disabled={disabled}
        onPress={() => onStep('submit')}
        style={[layout.half, styles.step]}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  step: { alignSelf: 'stretch', paddingHorizontal: space.xs },
});
