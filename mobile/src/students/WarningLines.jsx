// A student's warnings, a line each.
import { View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { Icon } from '../ui/Icon.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { WARNING_LOOKS, warningText } from './wording.js';

/** The two figures that the short wordings leave out. */
function figureOf({ format }, rule, warning) {
  if (warning.scope === 'period') return format.percent(warning.percent);
  return warning.kind === 'belowPass' && format.grade(rule, warning.value);
}

/** In a list of students, the latest month says enough. */
const shortened = (warning) => ({ ...warning, months: warning.months?.slice(-1) });

export function WarningLines({ rule, warnings, short = false }) {
  const texts = useTexts();
  return warnings.map((warning) => {
    const { icon, tone } = WARNING_LOOKS[warning.kind];
    const figure = short && figureOf(texts, rule, warning);
    return (
      <View key={warning.kind} style={layout.line}>
        <Icon name={icon} color={tone} size={16} />
        <Text kind={short ? 'small' : 'label'} color={short ? 'quiet' : tone} style={layout.fill}>
          {warningText(texts, rule, short ? shortened(warning) : warning, { short })}
          {figure && ':\u00a0'}
          {figure && (
            <Text kind="label" color={tone}>
              {figure}
            </Text>
          )}
        </Text>
      </View>
    );
  });
}
