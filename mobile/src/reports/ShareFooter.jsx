// The foot of a screen that makes a file: its one button, under anything that she should know before sharing.
import { StyleSheet } from 'react-native';
import { useShare } from '../data/useShare.js';
import { Button } from '../ui/Button.jsx';
import { pinnedText } from '../ui/largeText.js';
import { layout } from '../ui/layout.js';
import { Footer } from '../ui/Screen.jsx';
import { Text } from '../ui/Text.jsx';

/** `work(files)` makes the file and shares it. */
export function ShareFooter({ label, note, disabled, work }) {
  const { share, sharing } = useShare();
  return (
    <Footer>
      {note && !disabled ? (
        <Text kind="small" style={styles.note} {...pinnedText}>
          {note}
        </Text>
      ) : null}
      <Button
        pinned
        icon="share-variant-outline"
        label={label}
        busy={sharing}
        disabled={disabled}
        onPress={() => share(work)}
        style={layout.grow}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({ note: { width: '100%', textAlign: 'center' } });
