// The ways into a class's pages: four large ones for every week, and the rest in one quiet card.
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { colors, corners, sizes, space } from '../theme.js';
import { Card } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { layout } from '../ui/layout.js';
import { Text } from '../ui/Text.jsx';
import { Tile } from '../ui/Tile.jsx';

const TILES = Object.entries({
  timeline: 'history',
  assessments: 'clipboard-text-outline',
  reports: 'chart-box-outline',
  export: 'file-table-outline',
});

const SHORTCUTS = Object.entries({
  students: 'account-group-outline',
  month: 'calendar-month-outline',
  rules: 'book-cog-outline',
  'period-results': 'clipboard-check-outline',
  year: 'flag-checkered',
  skills: 'bullseye-arrow',
});

// With less room than this for her size of text, the longest words would break, so there is a column less.
const NARROWEST = 310;

export function ClassPages({ classroom: { id, component } }) {
  const { t } = useTexts();
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < NARROWEST;
  const labelOf = (page) => t(page === 'rules' ? 'classes.rules' : `classes.pages.${page}`);
  return (
    <View style={[layout.wrap, styles.pages]}>
      {TILES.map(([page, icon]) => (
        <View key={page} style={cramped ? styles.whole : layout.half}>
          <Tile icon={icon} label={labelOf(page)} onPress={() => openClass(id, page)} />
        </View>
      ))}
      <Card style={styles.shortcuts}>
        {SHORTCUTS.filter(([page]) => page !== 'skills' || component.skills.length > 0).map(
          ([page, icon]) => (
            <Pressable
              key={page}
              role="button"
              onPress={() => openClass(id, page)}
              style={({ pressed }) => [
                styles.shortcut,
                cramped ? styles.half : styles.third,
                pressed && styles.pressed,
              ]}
            >
              <Icon name={icon} size={20} />
              <Text kind="tag" maxFontSizeMultiplier={1.7} style={styles.label}>
                {labelOf(page)}
              </Text>
            </Pressable>
          ),
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { alignItems: 'stretch' },
  shortcuts: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0 },
  shortcut: {
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.target,
    padding: space.sm,
    borderRadius: corners.control,
  },
  third: { width: '33.3%' },
  half: { width: '50%' },
  whole: { width: '100%' },
  pressed: { backgroundColor: colors.navySoft },
  label: { textAlign: 'center' },
});
