// Save covers one month. Marks left in another must not pass for saved.
import { router } from 'expo-router';
import { useTexts } from '../i18n/useTexts.js';
import { Notice } from '../ui/Notice.jsx';

export function OtherMonthsNotice({ months }) {
  const { t, format } = useTexts();
  if (months.length === 0) return null;
  return (
    <Notice
      text={t('month.unsavedIn', { month: format.list(months.map(format.monthName)) })}
      actions={months.map((month) => ({
        label: t('month.goTo', { month: format.monthName(month) }),
        onPress: () => router.setParams({ month }),
      }))}
    />
  );
}
