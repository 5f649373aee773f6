// Moves the cursor down a list of grade fields without closing the keypad, and keeps its row in view.

// About a row, so that she sees who comes next.
const MARGIN = 72;

/** The nearest scroll offset that shows the field at `top`, with a margin around it where there is room. */
function offsetShowing({ top, height }, view) {
  const margin = Math.max(0, Math.min(MARGIN, (view.height - height) / 2));
  return Math.max(0, Math.min(top - margin, Math.max(view.offset, top + height + margin - view.height)));
}

/** `onEnter` hears that one of its fields has the cursor. */
export function createFieldChain(onEnter) {
  const fields = new Map();
  const view = { offset: 0, height: 0 };
  let list = null;
  let order = [];
  let current = null;
  let awaited = null;
  let following = false;

  function reveal() {
    if (!following || !list || view.height === 0) return;
    const content = list.getInnerViewRef();
    fields.get(current)?.input.measureLayout(content, (_left, top, _width, height) => {
      const offset = offsetShowing({ top, height }, view);
      if (Math.abs(offset - view.offset) >= 1) list?.scrollTo({ y: offset });
    });
  }

  // The list draws its rows in batches, so the field may not be there yet. It takes the cursor when it comes.
  function focus(id) {
    const field = fields.get(id);
    awaited = field ? null : id;
    if (!field) return;
    current = id;
    // It may have the cursor already, and then no blur would reveal that its grade is only half typed.
    field.settle?.();
    field.input.focus();
  }

  function release() {
    following = false;
  }

  return {
    focus,

    /** After the last field the cursor stays: starting over would let a stray digit replace the first grade. */
    next() {
      const ahead = order.slice(order.findIndex(({ id }) => id === current) + 1);
      focus(ahead.find(({ open }) => open)?.id ?? current);
    },

    /** `[{ id, open }]`, in the list's order. Next passes over those that are not open. */
    arrange(next) {
      order = next;
    },

    /** `field` is `{ input, settle? }`. Gives the function that takes it out again. */
    add(id, field) {
      fields.set(id, field);
      if (awaited === id) focus(id);
      return () => void fields.delete(id);
    },

    entered(id) {
      [current, awaited, following] = [id, null, true];
      onEnter?.();
      reveal();
    },

    left: (id) => id === current && release(),

    listProps: {
      ref(mounted) {
        list = mounted;
      },
      scrollEventThrottle: 16,
      // The keyboard opens after the field has the cursor, and takes half of the list's height.
      onLayout({ nativeEvent }) {
        view.height = nativeEvent.layout.height;
        reveal();
      },
      onScroll({ nativeEvent }) {
        view.offset = nativeEvent.contentOffset.y;
      },
      onContentSizeChange: reveal,
      onScrollBeginDrag: release,
    },
  };
}
