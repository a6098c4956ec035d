import type * as Fontkit from 'fontkit';
import type { TextProps, TextStyle } from 'react-native';

/** Set by environment.js. */
declare const fontkit: typeof Fontkit;

export interface TextScaling {
  platform: 'ios' | 'android';
  fontScale: number;
}

export interface TextBlock {
  content: string;
  fontSize: number;
  lineHeight: number;
  maxLineCount: number;
  /** The width of each line, after breaking at spaces and hyphens. */
  getLineWidths(maxWidth: number): number[];
}

const INTER_LINE_HEIGHT_EM = 1.21;
/** Android rounds a font size up to a whole pixel, which adds most on a screen of low density. */
const ANDROID_DENSITY = 2;

const fonts = new Map<string, Fontkit.Font>();
const advancesEm = new Map<string, number>();

function getAdvanceEm(text: string, family: string, isTabular: boolean) {
  const key = `${family}:${isTabular}:${text}`;
  if (!fonts.has(family)) {
    const path = `@expo-google-fonts/inter/${family.replace('Inter_', '')}/${family}.ttf`;
    fonts.set(family, fontkit.openSync(require.resolve(path)) as Fontkit.Font);
  }
  if (!advancesEm.has(key)) {
    const font = fonts.get(family)!;
    const run = font.layout(text.replaceAll('\u2060', ''), isTabular ? ['tnum'] : []);
    advancesEm.set(key, run.advanceWidth / font.unitsPerEm);
  }
  return advancesEm.get(key)!;
}

/** iOS limits both sizes to `maxFontSizeMultiplier`. Android limits the font size only. */
function scaleFont(style: TextStyle, props: TextProps, { platform, fontScale }: TextScaling) {
  const scale = props.allowFontScaling === false ? 1 : fontScale;
  const limitedScale = Math.min(scale, props.maxFontSizeMultiplier ?? Infinity);
  const isAndroid = platform === 'android';
  const exactSize = style.fontSize! * limitedScale;
  const fontSize = isAndroid ? Math.ceil(exactSize * ANDROID_DENSITY) / ANDROID_DENSITY : exactSize;
  const lineHeight = style.lineHeight
    ? style.lineHeight * (isAndroid ? scale : limitedScale)
    : fontSize * INTER_LINE_HEIGHT_EM;
  return { fontSize, lineHeight };
}

/** Measures `content` with the bundled font that `style` names. */
export function measureText(
  content: string,
  style: TextStyle,
  props: TextProps,
  scaling: TextScaling,
): TextBlock {
  const { fontSize, lineHeight } = scaleFont(style, props, scaling);
  const shownText = style.textTransform === 'uppercase' ? content.toUpperCase() : content;
  const getWidth = (text: string) =>
    getAdvanceEm(text, style.fontFamily!, Boolean(style.fontVariant)) * fontSize +
    (style.letterSpacing ?? 0) * text.length;
  const words = shownText
    .split(/(?<=[ -])/)
    .map((word) => ({ advance: getWidth(word), width: getWidth(word.trimEnd()) }));

  function getLineWidths(maxWidth: number) {
    const lineWidths = [0];
    let x = 0;
    for (const { advance, width } of words) {
      if (x > 0 && x + width > maxWidth + 0.5) {
        lineWidths.push(0);
        x = 0;
      }
      lineWidths[lineWidths.length - 1] = x + width;
      x += advance;
    }
    return lineWidths;
  }

  const maxLineCount = props.numberOfLines ?? Infinity;
  return { content, fontSize, lineHeight, maxLineCount, getLineWidths };
}
