// What a screen shows while it loads, and when it has nothing to show.
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, space } from '../theme.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

// Most reads end sooner than this, and a spinner that only blinks makes the app look slower.
const SPINNER_DELAY_MS = 400;

export function Spinner() {
  const { t } = useTexts();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? (
    <ActivityIndicator
      accessible
      size="large"
      color={colors.navy}
      aria-label={t('common.loading')}
      style={styles.state}
    />
  ) : null;
}

/** Its children are the buttons that say what to do next. */
export function EmptyState({ icon, title, text, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Text kind="heading" style={styles.centred}>
        {title}
      </Text>
      {text ? (
        <Text color="quiet" style={styles.centred}>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingHorizontal: space.xl, paddingVertical: 2 * space.xl },
  disc: { padding: space.lg, borderRadius: corners.round, backgroundColor: colors.navySoft },
  centred: { textAlign: 'center', maxWidth: 420 },
});
