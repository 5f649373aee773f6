// A month of days, in the app's language and look.
import { addDays, eachDate, weekdayOf } from '@caderneta/core';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useToday } from '../data/useClock.js';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, sizes, space } from '../theme.js';
import { grounds } from './grounds.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { MonthStepper } from './MonthStepper.jsx';
import { Text } from './Text.jsx';

/** Sunday to Saturday, so the first and the last may hold days of other months. */
function weeksOf(month) {
  const first = `${month}-01`;
  return [0, 7, 14, 21, 28, 35]
    .map((days) => addDays(first, days - weekdayOf(first)))
    .filter((sunday) => sunday.slice(0, 7) <= month)
    .map((sunday) => eachDate(sunday, addDays(sunday, 6)));
}

/**
 * `describe(date)` gives `{ tone?, icon?, label? }`, the label being what a screen reader adds to the date.
 * `legend` lists the same. It opens on the month of `date`, and stays between `from` and `to`. With
 * `onPick` the days are buttons and `date` shows as chosen.
 */
export function MonthCalendar({ date, from, to, describe, legend = [], onPick, onMonth }) {
  const { t } = useTexts();
  const today = useToday();
  const [month, setMonth] = useState(date.slice(0, 7));
  const turn = (next) => {
    setMonth(next);
    onMonth?.(next);
  };
  return (
    <View>
      <MonthStepper month={month} from={from} to={to} onChange={turn} />
      <View style={styles.weekdays} aria-hidden>
        {t('locale.weekdaysShort', { returnObjects: true }).map((name) => (
          <Text key={name} kind="small" maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day) =>
            day.startsWith(month) ? (
              <Day
                key={day}
                date={day}
                {...describe(day)}
                isToday={day === today}
                chosen={Boolean(onPick) && day === date}
                onPick={onPick}
              />
            ) : (
              <View key={day} style={styles.day} />
            ),
          )}
        </View>
      ))}
      <View style={[layout.wrap, styles.legend]}>
        {legend.map(({ tone, icon, label }) => (
          <View key={label} style={[layout.line, styles.entry]}>
            <View style={[styles.swatch, grounds[tone]]}>
              {icon && <Icon name={icon} color={tone} size={12} />}
            </View>
            <Text kind="small" style={layout.shrink}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function Day({ date, tone, icon, label, isToday, chosen, onPick }) {
  const { format } = useTexts();
  const ink = chosen ? 'onNavy' : (tone ?? 'quiet');
  const name = [format.longDay(date), label].filter(Boolean).join(', ');
  const look = [styles.day, grounds[tone], isToday && styles.today, chosen && styles.chosen];
  const face = (
    <>
      <Text kind={tone ? 'strong' : 'body'} color={ink} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
      {icon && <Icon name={icon} color={ink} size={12} />}
    </>
  );
  return onPick ? (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPick(date)}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {face}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={name} style={look}>
      {face}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingHorizontal: space.xs, paddingBottom: space.xs },
  weekday: { flex: 1, textAlign: 'center' },
  week: { flexDirection: 'row', paddingHorizontal: space.xs, paddingVertical: 1 },
  day: {
    ...centred,
    flex: 1,
    height: sizes.target,
    marginHorizontal: 1,
    // With a border of its own, today would be wider than its neighbours.
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: corners.control,
  },
  today: { borderColor: colors.gold },
  chosen: { backgroundColor: colors.navy },
  pressed: { opacity: 0.6 },
  legend: { paddingHorizontal: space.md, paddingTop: space.sm, columnGap: space.lg },
  entry: { maxWidth: '100%' },
  swatch: { ...centred, width: 18, height: 18, borderRadius: space.xs },
});
