// A brief message at the foot of the app, which can offer to undo what was just done.
import { createContext, use, useEffect, useId, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, sizes, space } from '../theme.js';
import { Button } from './Button.jsx';
import { pinnedText, textRoom } from './largeText.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

const SHOWN_MS = { plain: 3500, withUndo: 8000 };
const ABOVE_FOOTER = textRoom(84);

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const { bottom } = useSafeAreaInsets();
  const lifted = { marginBottom: bottom + ABOVE_FOOTER };
  return (
    <ToastContext value={setToast}>
      {children}
      {/* It stays mounted between toasts, or it would not hear of a keyboard that opened before one. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.overlay}>
        <View aria-live="polite" style={[layout.column, styles.room, lifted]}>
          {toast && <Message key={toast.shownAt} {...toast} onEnd={() => setToast(null)} />}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

// Paper's Snackbar merges the whole theme in each of its parts, which took longer than the save that it reported.
function Message({ text, onUndo, onEnd }) {
  const { t } = useTexts();
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onEnd, onUndo ? SHOWN_MS.withUndo : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [text, onUndo, onEnd]);

  function undo() {
    onEnd();
    onUndo();
  }
  return (
    <View style={[styles.message, !onUndo && styles.untouchable]}>
      <Text color="onNavy" style={styles.words} {...pinnedText}>
        {text}
      </Text>
      {onUndo && <Button pinned look="plain" color="gold" label={t('common.undo')} onPress={undo} />}
    </View>
  );
}

/**
 * Gives `toast(text, { onUndo })`; `toast(null)` withdraws this component's offer to undo. The offer also
 * ends when the component goes, since there is then nothing left for it to act on.
 */
export function useToast() {
  const setToast = use(ToastContext);
  const owner = useId();
  useEffect(() => () => setToast(withoutOfferOf(owner)), [owner, setToast]);
  return (text, options) =>
    setToast(
      text === null ? withoutOfferOf(owner) : showing({ ...options, text, owner, shownAt: Date.now() }),
    );
}

// The second half of a double tap changes nothing, and must not take away the way back from the first.
const showing = (next) => (toast) =>
  toast?.onUndo && !next.onUndo && toast.text === next.text ? toast : next;

const withoutOfferOf = (owner) => (toast) => (toast?.onUndo && toast.owner === owner ? null : toast);

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  room: { paddingHorizontal: space.sm, pointerEvents: 'box-none' },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    borderRadius: corners.control,
    backgroundColor: colors.text,
  },
  // A plain message must not swallow a tap meant for the row beneath it.
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1, padding: space.sm },
});
