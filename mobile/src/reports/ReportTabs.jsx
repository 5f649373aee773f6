// The kinds of report, as one line of tabs.
import { useWindowDimensions } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Tabs } from '../ui/Tabs.jsx';
import { REPORT_TYPES } from './types.js';

const [LETTER_WIDTH, MARGINS] = [7.4, 72];

export function ReportTabs({ classroom, ...tabs }) {
  const { t } = useTexts();
  const { width, fontScale } = useWindowDimensions();
  const types = Object.keys(REPORT_TYPES).filter(
    (type) => classroom.periods.length > 0 || !REPORT_TYPES[type].byPeriod,
  );
  const letters = types.map((type) => t(`reports.tabs.${type}`)).join('').length;
  const fit = letters * LETTER_WIDTH * fontScale + MARGINS <= width;
  const options = types.map((value) => ({
    value,
    label: t(fit ? `reports.tabs.${value}` : `reports.shortTabs.${value}`),
  }));
  return <Tabs label={t('reports.type')} options={options} {...tabs} />;
}
