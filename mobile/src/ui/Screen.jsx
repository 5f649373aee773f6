// A screen's frame: header, content, and a footer that stays in reach above the keyboard.
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../theme.js';
import { Header } from './Header.jsx';
import { layout } from './layout.js';

/** Its children are a Page or a CardList, then perhaps a Footer. Other props go to the Header. */
export function Screen({ inModal = false, children, ...header }) {
  const { bottom } = useSafeAreaInsets();
  // The landmarks stay with the screen under the modal.
  const [banner, main] = inModal ? [] : ['banner', 'main'];
  return (
    // Android draws edge to edge, so there too the window no longer shrinks for the keyboard.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Header role={banner} {...header} />
      <SafeAreaView edges={['bottom', 'left', 'right']} style={layout.fill} role={main}>
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function Page(props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.page, layout.stack]}
      {...props}
    />
  );
}

export function Footer({ children }) {
  return (
    <View style={styles.footer}>
      <View style={[layout.column, layout.wrap, styles.footerLine]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footerLine: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
