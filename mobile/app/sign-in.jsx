// Sign-in, with the network's username and password.
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '../assets/logo.png';
import { SignInForm } from '../src/account/SignInForm.jsx';
import { useTexts } from '../src/i18n/useTexts.js';
import { colors, space } from '../src/theme.js';
import { layout } from '../src/ui/layout.js';
import { Text } from '../src/ui/Text.jsx';

export default function SignIn() {
  const { t } = useTexts();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.ground}>
      <SafeAreaView style={layout.fill} role="main">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Image source={logo} alt="" style={styles.logo} />
            <Text
              kind="figure"
              color="onNavy"
              role="heading"
              aria-level={1}
              maxFontSizeMultiplier={1.4}
              style={styles.name}
            >
              Caderneta
            </Text>
            <Text color="onNavyQuiet" style={styles.tagline}>
              {t('account.tagline')}
            </Text>
          </View>
          <SignInForm />
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.navy },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.xl,
    padding: space.lg,
  },
  brand: { alignItems: 'center', gap: space.xs },
  logo: { width: 88, height: 88 },
  name: { fontSize: 30, lineHeight: 38 },
  tagline: { textAlign: 'center' },
});
