// A small bar chart, with a dashed line to compare the bars with. Positions are percentages, so it needs no measuring.
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg, Text as SvgText } from 'react-native-svg';
import { colors, fonts, space } from '../theme.js';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

const [TOP, BASE, HEIGHT] = [16, 88, 106];
// As many figures and names as fit side by side at 320 dp.
const [MAX_FIGURE_LETTERS, MAX_LABEL_LETTERS] = [36, 44];
const WIDEST_BAR = 16;

const percent = (share) => `${share.toFixed(2)}%`;
const lettersIn = (texts) => texts.length * (Math.max(...texts.map((text) => String(text).length)) + 1);

/**
 * `bars` are `{ label, value, text, tone?, spoken? }`: a null value has no bar, `text` is the value in words,
 * and `spoken` replaces `label` for a screen reader, which hears `label` and then every bar. The scale runs
 * from `min` to `max`. `reference` is `{ label, value }` for a level, or `{ label, before }` for an upright
 * line before the bar of that index.
 */
export function BarChart({ label, bars, min = 0, max, reference }) {
  const slot = 100 / bars.length;
  const width = Math.min(slot * 0.7, WIDEST_BAR);
  const yOf = (value) => BASE - (BASE - TOP) * Math.min(1, Math.max(0, (value - min) / (max - min || 1)));
  const topOf = ({ value }) => (value === null ? BASE : yOf(value));
  const middleOf = (index) => slot * (index + 0.5);
  const withFigures = lettersIn(bars.map((bar) => bar.text)) <= MAX_FIGURE_LETTERS;
  const labelEvery = Math.ceil(lettersIn(bars.map((bar) => bar.label)) / MAX_LABEL_LETTERS);
  const isLabelled = (index) =>
    index % labelEvery === Math.floor(labelEvery / 2) && index + (labelEvery + 1) / 2 <= bars.length;
  const spoken = [label, reference?.label, ...bars.map((bar) => `${bar.spoken ?? bar.label}: ${bar.text}`)];

  return (
    <View accessible role="img" aria-label={spoken.filter(Boolean).join('; ')}>
      <Svg width="100%" height={HEIGHT}>
        {bars.map((bar, index) => (
          <Rect
            key={index}
            x={percent(middleOf(index) - width / 2)}
            y={topOf(bar)}
            width={percent(width)}
            height={BASE - topOf(bar)}
            rx={2}
            fill={colors[bar.tone ?? 'navy']}
          />
        ))}
        <Line x1="0%" x2="100%" y1={BASE} y2={BASE} stroke={colors.outline} />
        {reference?.value !== undefined && (
          <Dashes x1="0%" x2="100%" y1={yOf(reference.value)} y2={yOf(reference.value)} />
        )}
        {reference?.before !== undefined && (
          <Dashes
            x1={percent(slot * reference.before)}
            x2={percent(slot * reference.before)}
            y1={0}
            y2={BASE}
          />
        )}
        {bars.map((bar, index) => {
          const figure = { x: middleOf(index), y: topOf(bar) - 4, text: bar.text };
          return (
            <Fragment key={index}>
              {/* A white copy beneath keeps the dashed line from striking the figure through. */}
              {withFigures && <Caption {...figure} color="card" stroke={colors.card} strokeWidth={5} />}
              {withFigures && <Caption {...figure} color="text" />}
              {isLabelled(index) && <Caption x={figure.x} y={HEIGHT - 4} color="quiet" text={bar.label} />}
            </Fragment>
          );
        })}
      </Svg>
      {reference && (
        <View style={[layout.line, styles.key]}>
          <Svg width={22} height={4}>
            <Dashes x1={0} x2={22} y1={2} y2={2} />
          </Svg>
          <Text kind="small" style={layout.shrink}>
            {reference.label}
          </Text>
        </View>
      )}
    </View>
  );
}

const Dashes = (ends) => <Line stroke={colors.gold} strokeWidth={2} strokeDasharray="5 3" {...ends} />;

function Caption({ x, y, color, text, ...outline }) {
  return (
    <SvgText
      x={percent(x)}
      y={y}
      textAnchor="middle"
      fontFamily={fonts.regular}
      fontSize={11}
      fill={colors[color]}
      strokeLinejoin="round"
      {...outline}
    >
      {text}
    </SvgText>
  );
}

const styles = StyleSheet.create({ key: { justifyContent: 'flex-end', marginTop: space.xs } });
