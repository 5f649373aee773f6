// A month of days, in the app's language and look.
import { createContext, use, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useToday } from '../data/useClock.js';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, sizes, space } from '../theme.js';
import { grounds } from './grounds.js';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { MonthStepper } from './MonthStepper.jsx';
import { Text } from './Text.jsx';

const DaysContext = createContext(null);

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
      <DaysContext value={{ today, chosen: onPick && date, describe, onPick }}>
        <Calendar
          key={month}
          current={`${month}-01`}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={CALENDAR_THEME}
        />
      </DaysContext>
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

const NoHeader = () => null;

function Day({ date: { dateString: date, day } }) {
  const { format } = useTexts();
  const { today, chosen, describe, onPick } = use(DaysContext);
  const { tone, icon, label } = describe(date);
  const ink = date === chosen ? 'onNavy' : (tone ?? 'quiet');
  const name = [format.longDay(date), label].filter(Boolean).join(', ');
  const look = [styles.day, grounds[tone], date === today && styles.today, date === chosen && styles.chosen];
  const face = (
    <>
      <Text kind={tone ? 'strong' : 'body'} color={ink} maxFontSizeMultiplier={1.3}>
        {day}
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

const CALENDAR_THEME = { weekVerticalMargin: 1, calendarBackground: colors.card };
const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingHorizontal: space.xs, paddingBottom: space.xs },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    ...centred,
    alignSelf: 'stretch',
    height: sizes.target,
    marginHorizontal: 1,
    borderRadius: corners.control,
  },
  today: { borderWidth: 2, borderColor: colors.gold },
  chosen: { backgroundColor: colors.navy },
  pressed: { opacity: 0.6 },
  legend: { paddingHorizontal: space.md, paddingTop: space.sm, columnGap: space.lg },
  entry: { maxWidth: '100%' },
  swatch: { ...centred, width: 18, height: 18, borderRadius: space.xs },
});
