// A brief message at the foot of the app, which can offer to undo what was just done.
import { createContext, use, useEffect, useId, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../i18n/useTexts.js';
import { fonts, sizes } from '../theme.js';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const { t } = useTexts();
  const [toast, setToast] = useState(null);
  return (
    <ToastContext value={setToast}>
      {children}
      <AboveKeyboard>
        {toast && (
          <Snackbar
            key={toast.shownAt}
            visible
            duration={toast.onUndo ? 8000 : 3500}
            action={
              toast.onUndo && { label: t('common.undo'), labelStyle: styles.undo, onPress: toast.onUndo }
            }
            onDismiss={() => setToast(null)}
            // A plain message must not swallow a tap meant for the row beneath it.
            pointerEvents={toast.onUndo ? 'auto' : 'none'}
            wrapperStyle={styles.aboveFooter}
          >
            {toast.text}
          </Snackbar>
        )}
      </AboveKeyboard>
    </ToastContext>
  );
}

// It stays mounted between toasts, or it would not hear of a keyboard that opened before one.
function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.overlay}>
      <View style={styles.room}>{children}</View>
    </KeyboardAvoidingView>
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
    setToast(text === null ? withoutOfferOf(owner) : { ...options, text, owner, shownAt: Date.now() });
}

const withoutOfferOf = (owner) => (toast) => (toast?.onUndo && toast.owner === owner ? null : toast);

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
  aboveFooter: { bottom: 76, maxWidth: sizes.column, alignSelf: 'center' },
  undo: { fontFamily: fonts.semibold },
});
