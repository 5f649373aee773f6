// A labelled text field, with its error or hint under it.
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, sizes } from '../theme.js';
import { pinnedText } from './largeText.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

/** A label over any control, and its error or hint under it. `corner` is a short figure, such as a counter. */
export function Labelled({ label, corner, error, hint, style, children }) {
  return (
    <View style={[layout.tight, style]}>
      <View style={layout.line}>
        <Text kind="label" color="quiet" style={layout.fill}>
          {label}
        </Text>
        {corner ? (
          <Text kind="small" {...pinnedText}>
            {corner}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <Text kind="small" color="bad" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : (
        Boolean(hint) && <Text kind="small">{hint}</Text>
      )}
    </View>
  );
}

/** Children lie over the input, as a button at its end does. */
export function TextField({ label, corner, error, hint, style, inputStyle, children, ...input }) {
  return (
    <Labelled label={label} corner={corner} error={error} hint={hint} style={style}>
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          placeholderTextColor={colors.quiet}
          style={[input.multiline ? styles.tall : styles.line, inputStyle]}
          {...input}
        />
        {children}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { height: sizes.target },
  tall: { minHeight: 112 },
});
