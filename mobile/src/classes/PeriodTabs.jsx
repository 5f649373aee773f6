// A class's periods as tabs. A closed one has a padlock.
import { useTexts } from '../i18n/useTexts.js';
import { Heading } from '../ui/Heading.jsx';
import { Tabs } from '../ui/Tabs.jsx';

/** `before` are `{ value, label }` tabs that come first. */
export function PeriodTabs({ classroom, before = [], ...tabs }) {
  const { t } = useTexts();
  const periods = classroom.periods.map(({ id, name, closed }) => ({
    value: id,
    label: name,
    icon: closed ? 'lock-outline' : undefined,
  }));
  const options = [...before, ...periods];
  // A lone tab would look like the screen's main button.
  if (options.length === 1) return <Heading>{options[0].label}</Heading>;
  return <Tabs label={t('common.period')} options={options} {...tabs} />;
}
