// Lays the native tree out with Yoga, React Native's own engine. No font is at hand, so text sizes are estimates.
import { act } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';
import {
  Align,
  Direction,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';

import { screen } from './app';

const LETTER_WIDTH = 0.55;
const LINE_HEIGHT = 1.2;
const ROW_HEIGHT = 56;
/** The largest negative margin in the app. */
const OVERHANG = 8.5;

const pascal = (name) => name.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase()).replace('Nowrap', 'NoWrap');
const LENGTHS = [
  'width',
  'height',
  'minWidth',
  'minHeight',
  'maxWidth',
  'maxHeight',
  'flex',
  'flexGrow',
  'flexShrink',
  'flexBasis',
];
const CHOICES = {
  flexDirection: FlexDirection,
  flexWrap: Wrap,
  justifyContent: Justify,
  alignItems: Align,
  alignSelf: Align,
  alignContent: Align,
  display: Display,
  overflow: Overflow,
};
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };

function applyStyle(node, style) {
  for (const [name, value] of Object.entries(style)) {
    if (value === undefined || value === null) continue;
    const [, box, edge] = /^(margin|padding)(\w*)$/.exec(name) ?? /^(border)(\w*)Width$/.exec(name) ?? [];
    if (box) node[`set${pascal(box)}`](Edge[edge || 'All'], value);
    else if (LENGTHS.includes(name)) node[`set${pascal(name)}`](value);
    else if (name in CHOICES) node[`set${pascal(name)}`](CHOICES[name][pascal(value)]);
    else if (name in GAPS) node.setGap(GAPS[name], value);
    else if (name === 'position') node.setPositionType(PositionType[pascal(value)]);
    else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(Edge[pascal(name)], value);
  }
}

const textOf = (element) => (typeof element === 'string' ? element : element.children.map(textOf).join(''));

function measurer({ props }, text, { fontSize = 14 }) {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(Dimensions.get('window').fontScale, props.maxFontSizeMultiplier ?? 9);
  const size = fontSize * scale;
  if (props.allowFontScaling === false) return () => ({ width: size, height: size });
  return (room, mode) => {
    const perLine =
      mode === MeasureMode.Undefined ? Infinity : Math.max(1, Math.floor((room + 1) / (size * LETTER_WIDTH)));
    const lines = text
      .split('\n')
      .flatMap((line) =>
        line.length <= perLine ? line : line.match(new RegExp(`\\S.{0,${perLine - 1}}(?= |$)|\\S{${perLine}}`, 'g')),
      );
    return {
      width: Math.max(...lines.map(({ length }) => length)) * size * LETTER_WIDTH,
      height: Math.min(lines.length, props.numberOfLines ?? Infinity) * size * LINE_HEIGHT,
    };
  };
}

/** What the native side, which Jest replaces, adds to a view's style. */
const NATIVE_STYLES = {
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
  RCTSwitch: { width: 51, height: 31 },
  AndroidSwitch: { width: 47, height: 27 },
  RNCSafeAreaProvider: { flex: 1 },
};

function build(Yoga, element, modals, extraStyle) {
  const { type, props } = element;
  const style = StyleSheet.flatten([NATIVE_STYLES[type], props.style, extraStyle]);
  const box = { element, style, node: Yoga.Node.create(Yoga.config), children: [] };
  applyStyle(box.node, style);
  if (type === 'Text' || type === 'TextInput') {
    box.text = type === 'Text' ? textOf(element) : props.multiline ? props.value : '';
    box.node.setMeasureFunc((box.measure = measurer(element, box.text, style)));
    return box;
  }
  for (const child of element.children) {
    if (child.type === 'Modal') modals.push(child);
    else if (child.props.activityState !== 0 && StyleSheet.flatten(child.props.style)?.display !== 'none') {
      box.children.push(build(Yoga, child, modals, type === 'RCTScrollView' && props.contentContainerStyle));
      box.node.insertChild(box.children.at(-1).node, box.children.length - 1);
    }
  }
  return box;
}

function flatten(box, parent) {
  const { left, top, width, height } = box.node.getComputedLayout();
  Object.assign(box, { parent, width, height, x: left + (parent?.x ?? 0), y: top + (parent?.y ?? 0) });
  return [box, ...box.children.flatMap((child) => flatten(child, box))];
}

/** The screen's boxes, then each dialog's. */
function layOut(Yoga, { width, height }) {
  const roots = [screen.container];
  const trees = [];
  for (const element of roots) {
    const root = build(Yoga, element, roots, { width, height });
    root.node.calculateLayout(width, height, Direction.LTR);
    trees.push(flatten(root));
    root.node.freeRecursive();
  }
  return trees;
}

const isScroller = ({ element }) => element.type === 'RCTScrollView';

function spills(box) {
  let scrolls = false;
  for (let holder = box.parent; holder; holder = holder.parent) {
    if (holder.style.display === 'contents') continue;
    scrolls ||= isScroller(holder);
    const slack = holder.parent && !holder.style.overflow ? OVERHANG : 1;
    if (box.x < holder.x - slack || box.x + box.width > holder.x + holder.width + slack) return true;
    if (!scrolls && (box.y < holder.y - slack || box.y + box.height > holder.y + holder.height + slack)) return true;
  }
  return false;
}

const inside = (box, ...testIDs) =>
  box !== undefined && (testIDs.includes(box.element.props.testID) || inside(box.parent, ...testIDs));

function faultsOf(boxes) {
  const [root] = boxes;
  const inDialog = root.element.type === 'Modal';
  // The chart library places its own parts, and a toast is moved by a transform.
  return boxes
    .filter((box) => !inside(box.parent, 'plot', 'toast'))
    .flatMap((box) => {
      const name = box.element.props.accessibilityLabel ?? box.element.props['aria-label'] ?? box.text;
      const overflows = isScroller(box) && box.children[0].height > box.height + 1;
      return [
        name &&
          spills(box) &&
          `out of bounds: ${name} (${box.width} by ${box.height} in ${box.parent.width} by ${box.parent.height})`,
        box.element.type === 'Text' && box.measure(box.width).height > box.height + 1 && `clipped: ${name}`,
        overflows && box.height < ROW_HEIGHT && `a scrolling part is only ${box.height} high`,
        inDialog && overflows && box.height < root.height - 100 && 'the dialog is cut short with room to spare',
        inDialog && isScroller(box) && Math.abs(2 * box.x + box.width - root.width) > 2 && 'the dialog is off centre',
      ].filter(Boolean);
    });
}

let engine;

/** What is clipped or out of bounds on the screen that is showing, in a window of this size. */
export async function layoutFaults(size) {
  if (!engine) {
    engine = await loadYoga();
    engine.config = engine.Config.create();
    // As React Native runs it.
    engine.config.setErrata(engine.ERRATA_ALL);
    engine.config.setPointScaleFactor(3);
  }
  await act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }));
  // Some parts answer their own layout, such as a footer too tall to stay pinned.
  for (const { element, width, height } of layOut(engine, size).flat()) {
    if (/^(footer|plot)$/.test(element.props.testID))
      await act(() => element.props.onLayout({ nativeEvent: { layout: { width, height } } }));
  }
  return layOut(engine, size).flatMap(faultsOf);
}
