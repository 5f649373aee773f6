// Students by lessons. Dates and cells scroll sideways as one piece, so a mark is never under the wrong date.
import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes } from '../theme.js';
import { layout } from '../ui/layout.js';
import { ColumnHead, stateOfColumn } from './ColumnHead.jsx';
import { firstToShow } from './form.js';
import { cellsOf, GridRow } from './GridRow.jsx';
import { Corner, MAX_TEXT_SCALE, Names } from './Names.jsx';
import { useWindowed } from './useWindowed.js';

// What the header, the month, the hint, the dates and the footer take of the screen's height, at least.
const AROUND = 270;

/** `onCell(column, student)` and `onColumn(column)` are her taps. */
export function Grid({ students, columns, form, onCell, onColumn }) {
  const { width, height, fontScale } = useWindowDimensions();
  const size = Math.round(sizes.target * Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE));
  const nameWidth = Math.min(Math.round(width * 0.42), 260);
  const fitting = (width - nameWidth) / size;
  const [start] = useState(() =>
    Math.max(0, Math.min(firstToShow(columns, form), Math.ceil(columns.length - fitting))),
  );
  const across = useWindowed({ size, visible: Math.ceil(fitting), spare: 4, start });
  const down = useWindowed({ size, visible: Math.max(1, Math.ceil((height - AROUND) / size)), spare: 6 });
  const { scroller, pinned, onScroll, openAt } = useSideways(across.follow);
  const tapCell = useSteady(onCell);
  const tapColumn = useSteady(onColumn);

  const left = nameWidth + across.from * size;
  const frames = {
    sheet: { width: nameWidth + columns.length * size },
    dates: { paddingLeft: left },
    body: { height: students.length * size },
    cells: { paddingLeft: left, paddingTop: down.from * size },
    names: [styles.pinned, { width: nameWidth }, pinned],
  };
  const drawn = columns.slice(across.from, across.to);

  return (
    <Animated.ScrollView
      ref={scroller}
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={16}
      onScroll={onScroll}
      onContentSizeChange={() => openAt(start * size)}
      style={[layout.fill, styles.grid]}
    >
      <View style={frames.sheet}>
        <View style={[styles.dates, frames.dates]}>
          {drawn.map((column) => (
            <ColumnHead
              key={column.key}
              column={column}
              state={stateOfColumn(column, form)}
              size={size}
              onPress={tapColumn}
            />
          ))}
          <Animated.View style={frames.names}>
            <Corner />
          </Animated.View>
        </View>
        <ScrollView
          nestedScrollEnabled
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => down.follow(nativeEvent.contentOffset.y)}
          style={layout.fill}
          contentContainerStyle={frames.body}
        >
          <View style={frames.cells}>
            {students.slice(down.from, down.to).map((student) => (
              <GridRow
                key={student.id}
                student={student}
                columns={columns}
                from={across.from}
                cells={cellsOf(student, drawn, form)}
                size={size}
                onPress={tapCell}
              />
            ))}
          </View>
          <Animated.View style={frames.names}>
            <Names students={students} from={down.from} to={down.to} size={size} />
          </Animated.View>
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

/** The native driver keeps what is `pinned` in place in the same frame as the scroll, however busy JavaScript is. */
function useSideways(follow) {
  const [x] = useState(() => new Animated.Value(0));
  const scroller = useRef(null);
  const opened = useRef(false);
  return {
    scroller,
    pinned: { transform: [{ translateX: x }] },
    onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
      useNativeDriver: true,
      listener: ({ nativeEvent }) => follow(nativeEvent.contentOffset.x),
    }),
    openAt(offset) {
      if (!opened.current) scroller.current.scrollTo({ x: offset, animated: false });
      opened.current = true;
    },
  };
}

/** A handler that keeps its identity, so that a tap redraws its own row and not every row. */
function useSteady(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return (...given) => latest.current(...given);
}

const styles = StyleSheet.create({
  grid: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  dates: { flexDirection: 'row', backgroundColor: colors.navySoft },
  pinned: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
