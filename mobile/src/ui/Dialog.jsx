// A question or a small task over the screen. Render it only while it is open.
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, space } from '../theme.js';
import { Button } from './Button.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

/**
 * `actions` are Button props, shown after the button that closes it. `flush` gives rows and calendars the
 * whole width. The system's own modal is used because it keeps a screen reader inside the dialog.
 * It is `covered` while another, among its children, is open over it.
 */
export function Dialog({
  title,
  text,
  actions = [],
  closeLabel,
  flush = false,
  covered = false,
  onShow,
  onClose,
  children,
}) {
  const { t } = useTexts();
  const buttons = actions.filter(Boolean);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.sheet}>
          <Text
            kind="title"
            role="heading"
            aria-level={2}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
          <ScrollView
            tabIndex={0}
            // A small phone may cut the content between two lines, with no other sign that there is more.
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={!flush && styles.content}
          >
            {text ? <Text style={flush && styles.lead}>{text}</Text> : null}
            {children}
          </ScrollView>
          <View style={[layout.wrap, styles.actions]}>
            <Button
              pinned
              look="plain"
              label={closeLabel ?? t(buttons.length > 0 ? 'common.cancel' : 'common.close')}
              onPress={onClose}
            />
            {buttons.map((button) => (
              <Button key={button.label} pinned {...button} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '94%',
    maxWidth: 440,
    maxHeight: '86%',
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  title: { margin: space.lg, marginBottom: space.md },
  content: { paddingHorizontal: space.lg, gap: space.md },
  lead: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  actions: { justifyContent: 'flex-end', padding: space.md },
});
