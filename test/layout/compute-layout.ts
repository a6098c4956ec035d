import { StyleSheet, type ViewProps } from 'react-native';
import type { Node, Yoga } from 'yoga-layout/load';

import { measureText, type TextBlock, type TextScaling } from './measure-text';

/** Set by environment.js. */
declare const yoga: Yoga;

export interface HostElement {
  type: string;
  props: ViewProps & { contentContainerStyle?: ViewProps['style'] };
  children: (HostElement | string)[] | null;
}

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A host element with its frame in window coordinates, before any scrolling. */
export interface Box extends Rect {
  element: HostElement;
  parent: Box | null;
  text: TextBlock | null;
}

type Style = Record<string, never>;

const SIZE_SETTERS = {
  width: 'setWidth',
  height: 'setHeight',
  minWidth: 'setMinWidth',
  minHeight: 'setMinHeight',
  maxWidth: 'setMaxWidth',
  maxHeight: 'setMaxHeight',
  flex: 'setFlex',
  flexGrow: 'setFlexGrow',
  flexShrink: 'setFlexShrink',
  flexBasis: 'setFlexBasis',
} as const;
/** Each keyword's setter, and the prefix of its constants: `flex-end` is `ALIGN_FLEX_END`. */
const KEYWORD_SETTERS = {
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  alignContent: ['setAlignContent', 'ALIGN'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  position: ['setPositionType', 'POSITION_TYPE'],
  overflow: ['setOverflow', 'OVERFLOW'],
} as const;
const EDGES = ['', 'Top', 'Right', 'Bottom', 'Left', 'Horizontal', 'Vertical'];
/** The style that `ScrollView` adds, and its Jest mock omits. */
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };

/** Maps each style property that affects layout to the call that applies it. */
function createSetters() {
  const getConstant = (prefix: string, name: string) =>
    Reflect.get(yoga, `${prefix}_${name.toUpperCase().replace('-', '_')}`);
  const setters: Record<string, (node: Node, value: never) => void> = {
    gap: (node, value) => node.setGap(yoga.GUTTER_ALL, value),
    rowGap: (node, value) => node.setGap(yoga.GUTTER_ROW, value),
    columnGap: (node, value) => node.setGap(yoga.GUTTER_COLUMN, value),
  };
  for (const [name, setter] of Object.entries(SIZE_SETTERS))
    setters[name] = (node, value) => node[setter](value);
  for (const [name, [setter, prefix]] of Object.entries(KEYWORD_SETTERS))
    setters[name] = (node, value) => node[setter](getConstant(prefix, value) as never);
  for (const name of EDGES) {
    const edge = getConstant('EDGE', name || 'all');
    setters[`margin${name}`] = (node, value) => node.setMargin(edge, value);
    setters[`padding${name}`] = (node, value) => node.setPadding(edge, value);
    setters[`border${name}Width`] = (node, value) => node.setBorder(edge, value);
    setters[name.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
  }
  return setters;
}

function joinText(element: HostElement | string): string {
  return typeof element === 'string' ? element : (element.children ?? []).map(joinText).join('');
}

// Read once, because each access to an export of react-native is a `require` call.
const { flatten } = StyleSheet;
const setters = createSetters();
const config = yoga.Config.create();
config.setErrata(yoga.ERRATA_ALL);
config.setPointScaleFactor(0);

/** Lays out a rendered tree as React Native does. Each box follows its parent. */
export function computeLayout(root: HostElement, window: Rect, scaling: TextScaling): Box[] {
  const nodes = new Map<Box, Node>();

  function createNode(element: HostElement, parent: Box | null): Node {
    const node = yoga.Node.create(config);
    const style = flatten([
      element.type === 'RCTScrollView' && SCROLL_VIEW_STYLE,
      parent?.element.props.contentContainerStyle,
      element.props.style,
    ] as Style[]);
    for (const name in style) if (style[name] !== undefined) setters[name]?.(node, style[name]);
    const text =
      element.type === 'Text'
        ? measureText(joinText(element), style, element.props, scaling)
        : null;
    const box = { ...window, element, parent, text };
    nodes.set(box, node);
    if (text) {
      node.setMeasureFunc((width) => {
        const maxWidth = Number.isNaN(width) ? Infinity : width;
        const lineWidths = text.getLineWidths(maxWidth);
        return {
          width: lineWidths.length > 1 ? maxWidth : Math.min(maxWidth, lineWidths[0]!),
          height: Math.min(lineWidths.length, text.maxLineCount) * text.lineHeight,
        };
      });
    } else if (element.type !== 'RNSVGSvgView') {
      (element.children as HostElement[] | null)?.forEach((child, index) =>
        node.insertChild(createNode(child, box), index),
      );
    }
    return node;
  }

  const rootNode = createNode(root, null);
  rootNode.calculateLayout(window.width, window.height);
  for (const [box, node] of nodes) {
    const { left, top, width, height } = node.getComputedLayout();
    const { x, y } = box.parent ?? window;
    Object.assign(box, { x: x + left, y: y + top, width, height });
  }
  rootNode.freeRecursive();
  return [...nodes.keys()];
}
