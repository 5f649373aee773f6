// The rule's concepts: one tap each where they fit on a line, and the platform's picker where they do not.
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DASH } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, sizes, space } from '../theme.js';
import { Select } from '../ui/Select.jsx';
import { Text } from '../ui/Text.jsx';

const LARGEST_TEXT = 1.3;
const LETTER_WIDTH = 9.5;
const LINE_MARGINS = 46;
const ROLL_NUMBER = 36;
const NAME = 84;

/** Where the concepts go in a student's line: `beside` the name, `below` it, or below it as a `list`. */
export function useConceptPlace({ concepts }) {
  const { width, fontScale } = useWindowDimensions();
  const letter = LETTER_WIDTH * Math.min(fontScale, LARGEST_TEXT);
  const needed = concepts.reduce((sum, { length }) => sum + Math.max(sizes.target, length * letter + 18), 0);
  const room = Math.min(width, sizes.column) - LINE_MARGINS;
  if (needed > room) return 'list';
  return needed > room - ROLL_NUMBER - NAME * fontScale ? 'below' : 'beside';
}

/** `value` is a concept, or '' for none. A tap on the chosen one clears it. */
export function ConceptPicker({ rule, label, value, onChange }) {
  const { t } = useTexts();
  const place = useConceptPlace(rule);
  if (rule.concepts.length === 0) return <Text kind="small">{t('grades.noConcepts')}</Text>;
  if (place === 'list') {
    // A stored concept that the rule has since lost stays an option, or the picker would swap it for another.
    const options = [...new Set(['', ...rule.concepts, value])].map((each) => ({
      value: each,
      label: each || DASH,
    }));
    return <Select label={label} value={value} options={options} onChange={onChange} />;
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {rule.concepts.map((concept) => (
        <Pressable
          key={concept}
          role="radio"
          aria-checked={concept === value}
          accessibilityHint={label}
          onPress={() => onChange(concept === value ? '' : concept)}
          style={choiceStyle}
        >
          <Text
            kind="strong"
            color={concept === value ? 'onNavy' : 'quiet'}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={[styles.face, concept === value && styles.chosen]}
          >
            {concept}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const choiceStyle = ({ pressed }) => [styles.choice, pressed && styles.pressed];

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  choice: { flexGrow: 1, minWidth: sizes.target, paddingHorizontal: 2 },
  pressed: { opacity: 0.6 },
  face: {
    overflow: 'hidden',
    paddingHorizontal: 5,
    paddingVertical: 13,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
    textAlign: 'center',
    userSelect: 'none',
  },
  chosen: { backgroundColor: colors.navy, borderColor: colors.navy },
});
