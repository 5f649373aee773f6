// The cursor's way down a list, with stand-ins for the fields and the scroll view.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFieldChain } from './fieldChain.js';

function listOf(count, closed = []) {
  const chain = createFieldChain();
  const seen = { focused: [], offset: 0 };
  const { listProps } = chain;
  chain.arrange(Array.from({ length: count }, (_, id) => ({ id, open: !closed.includes(id) })));
  listProps.ref({
    getInnerViewRef: () => ({}),
    scrollTo({ y: offset }) {
      seen.offset = offset;
      listProps.onScroll({ nativeEvent: { contentOffset: { y: offset } } });
    },
  });
  const inputFor = (id) => ({
    focus() {
      seen.focused.push(id);
      chain.entered(id);
    },
    measureLayout: (_content, report) => report(0, id * 60, 80, 48),
  });
  return {
    chain,
    seen,
    draw: (...ids) => ids.forEach((id) => chain.add(id, { input: inputFor(id) })),
    resize: (height) => listProps.onLayout({ nativeEvent: { layout: { height } } }),
  };
}

test('Next passes over closed rows and stays on the last', () => {
  const { chain, seen, draw } = listOf(4, [1, 3]);
  draw(0, 1, 2, 3);
  for (let press = 0; press < 3; press += 1) chain.next();
  assert.deepEqual(seen.focused, [0, 2, 2]);
});

test('with no row to go to, nothing takes the cursor', () => {
  const { chain, seen, draw } = listOf(1, [0]);
  chain.focus(null);
  draw(0);
  chain.next();
  assert.deepEqual(seen.focused, []);
});

test('a row that is not drawn yet takes the cursor when it is, unless she has chosen another', () => {
  const { chain, seen, draw } = listOf(50);
  chain.focus(30);
  draw(0, 30);
  chain.focus(45);
  chain.entered(0);
  draw(45);
  assert.deepEqual(seen.focused, [30]);
});

test('the row stays in view when the keyboard shrinks the list, until she scrolls away', () => {
  const { chain, seen, draw, resize } = listOf(10);
  draw(7);
  resize(600);
  chain.focus(7);
  assert.equal(seen.offset, 0);
  resize(250);
  assert.equal(seen.offset, 7 * 60 + 48 + 72 - 250);
  resize(48);
  assert.equal(seen.offset, 7 * 60);
  chain.listProps.onScrollBeginDrag();
  resize(600);
  assert.equal(seen.offset, 7 * 60);
});
