// The ways into a class's pages: those of every week at the top of its home, and the rest at its foot.
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { dotted } from '../i18n/format.js';
import { useTexts } from '../i18n/useTexts.js';
import { openClass } from '../links.js';
import { colors, corners, sizes, space } from '../theme.js';
import { Card, RowCard } from '../ui/Card.jsx';
import { Icon } from '../ui/Icon.jsx';
import { layout } from '../ui/layout.js';
import { Row } from '../ui/Row.jsx';
import { Text } from '../ui/Text.jsx';
import { Tile } from '../ui/Tile.jsx';
import { formulaText } from './wording.js';

const TILES = Object.entries({
  timeline: 'history',
  assessments: 'clipboard-text-outline',
  reports: 'chart-box-outline',
  export: 'file-table-outline',
});

const SHORTCUTS = Object.entries({
  students: 'account-group-outline',
  month: 'calendar-month-outline',
  'period-results': 'clipboard-check-outline',
});

// With less room than this for her size of text, the longest words would break, so there is a column less.
const NARROWEST = 310;
const ICON_BESIDE_LABEL = 350;

export function ClassPages({ classId }) {
  const { t } = useTexts();
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < NARROWEST;
  const stacked = !cramped && width / fontScale < ICON_BESIDE_LABEL;
  return (
    <View style={[layout.wrap, styles.pages]}>
      {TILES.map(([page, icon]) => (
        <View key={page} style={cramped ? styles.whole : layout.half}>
          <Tile
            icon={icon}
            stacked={stacked}
            label={t(`classes.pages.${page}`)}
            onPress={() => openClass(classId, page)}
          />
        </View>
      ))}
      <Card style={styles.shortcuts}>
        {SHORTCUTS.map(([page, icon]) => (
          <Pressable
            key={page}
            role="button"
            onPress={() => openClass(classId, page)}
            style={({ pressed }) => [
              styles.shortcut,
              cramped ? styles.half : styles.third,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={icon} size={20} />
            <Text kind="tag" maxFontSizeMultiplier={1.7} style={styles.label}>
              {t(`classes.pages.${page}`)}
            </Text>
          </Pressable>
        ))}
      </Card>
    </View>
  );
}

export function OtherClassPages({ classroom: { id, rule, component } }) {
  const texts = useTexts();
  const { t } = texts;
  return (
    <RowCard>
      <Row icon="flag-checkered" title={t('classes.pages.year')} onPress={() => openClass(id, 'year')} />
      {component.skills.length > 0 && (
        <Row
          icon="bullseye-arrow"
          title={t('classes.pages.skills')}
          onPress={() => openClass(id, 'skills')}
        />
      )}
      <Row
        icon="book-cog-outline"
        title={t('classes.rules')}
        detail={dotted(t(`classes.form.${rule.form}`), formulaText(texts, rule), component.curriculumBase)}
        onPress={() => openClass(id, 'rules')}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  pages: { alignItems: 'stretch' },
  shortcuts: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0 },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.target,
    padding: space.sm,
    borderRadius: corners.control,
  },
  third: { width: '33%' },
  half: { width: '50%' },
  whole: { width: '100%' },
  pressed: { backgroundColor: colors.navySoft },
  label: { textAlign: 'center' },
});
