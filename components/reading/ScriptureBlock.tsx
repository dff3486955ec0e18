import { Fragment } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { ChapterBlock, VerseSpan } from '@/lib/reading/chapter-text';
import { useTheme } from '@/theme/theme-context';
import { fontFamilies } from '@/theme/tokens';

const LINE_HEIGHT_RATIO = 1.72;
const POETRY_LINE_HEIGHT_RATIO = 1.55;
/** Nested text cannot be raised on a phone, so verse numbers use these glyphs. */
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NARROW_NO_BREAK_SPACE = '\u202f';

function Verse({ span }: { span: VerseSpan }) {
  const { colors } = useTheme();
  const number = String(span.verse).replace(/\d/g, (digit) =>
    SUPERSCRIPT_DIGITS.charAt(Number(digit))
  );
  return (
    <>
      {span.isVerseStart && (
        <Text style={{ fontFamily: fontFamilies.semibold, color: colors.accentText }}>
          {number}
          {NARROW_NO_BREAK_SPACE}
        </Text>
      )}
      {span.text}
    </>
  );
}

interface ScriptureBlockProps {
  block: ChapterBlock;
  fontSize: number;
}

export function ScriptureBlock({ block, fontSize }: ScriptureBlockProps) {
  const proseStyle = {
    fontFamily: fontFamilies.serif,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    marginTop: fontSize * 0.8,
  };
  switch (block.type) {
    case 'heading':
      return (
        <AppText
          role="heading"
          color="accentText"
          style={[
            proseStyle,
            { fontFamily: fontFamilies.serifSemibold, marginTop: fontSize * 1.4 },
          ]}
        >
          {block.text}
        </AppText>
      );
    case 'title':
      return (
        <AppText color="textSecondary" style={[proseStyle, { fontSize: fontSize * 0.9 }]}>
          {block.text}
        </AppText>
      );
    case 'poetryLine': {
      // Lines that continue a verse are indented, and lines are further apart than their wraps.
      const indentLevel = block.indent + (block.isVerseStart ? 0 : 1);
      const lineStyle = {
        lineHeight: Math.round(fontSize * POETRY_LINE_HEIGHT_RATIO),
        marginTop: fontSize * (block.isStanzaStart ? 0.8 : 0.35),
        marginLeft: fontSize * indentLevel,
      };
      return (
        <AppText selectable style={[proseStyle, lineStyle]}>
          <Verse span={block} />
        </AppText>
      );
    }
    case 'paragraph':
      return (
        <AppText selectable style={proseStyle}>
          {block.spans.map((span, index) => (
            <Fragment key={span.verse}>
              {index > 0 ? ' ' : null}
              <Verse span={span} />
            </Fragment>
          ))}
        </AppText>
      );
  }
}
