// The navy bar at the top of every screen.
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTexts } from '../i18n/useTexts.js';
import { goBack } from '../links.js';
import { colors, space } from '../theme.js';
import { IconButton } from './Button.jsx';
import { Text } from './Text.jsx';

export function Header({ title, subtitle, actions, role, onBack = goBack }) {
  const { t } = useTexts();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.ground} role={role}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-left" color="onNavy" label={t('common.back')} onPress={() => onBack()} />
        )}
        <View style={[styles.titles, !onBack && styles.indented]}>
          <Text
            kind="title"
            color="onNavy"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text kind="small" color="onNavyQuiet" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.navy },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 68, paddingHorizontal: space.xs },
  titles: { flex: 1, paddingVertical: space.sm, paddingHorizontal: space.xs },
  indented: { paddingLeft: space.md },
});
