// A period result's state: draft, complete, submitted, accepted or rejected.
import { useTexts } from '../i18n/useTexts.js';
import { Badge } from '../ui/Badge.jsx';

export const STATE_LOOKS = {
  draft: { tone: 'quiet', icon: 'file-edit-outline' },
  complete: { tone: 'navy', icon: 'check' },
  submitted: { tone: 'waiting', icon: 'cloud-upload-outline' },
  accepted: { tone: 'good', icon: 'cloud-check-outline' },
  rejected: { tone: 'bad', icon: 'alert-circle-outline' },
};

/** With `count`, it speaks of that many results. */
export function StateBadge({ state, count }) {
  const { t } = useTexts();
  const label = count ? t(`periods.count.${state}`, { count }) : t(`common.periodState.${state}`);
  return <Badge {...STATE_LOOKS[state]} label={label} />;
}
