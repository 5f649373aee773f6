// Why a period's assessments cannot be changed, or else that the open form is her conflict copy.
import { problemText } from '../i18n/problemText.js';
import { useTexts } from '../i18n/useTexts.js';
import { Notice } from '../ui/Notice.jsx';

export function FormNotice({ lock, fromCopy = false }) {
  const texts = useTexts();
  if (lock) return <Notice tone="navy" icon="lock-outline" text={problemText(texts, lock)} />;
  return (
    fromCopy && <Notice tone="navy" icon="compare-horizontal" text={texts.t('outbox.conflict.inForm')} />
  );
}
