import { memo } from 'react';
import range from 'lodash/range.js';
import Svg, {
  Defs,
  G,
  Line,
  Path,
  Pattern,
  Rect,
  Text,
} from 'react-native-svg';
import { getStartPositionCount } from './label-formats.js';
import { getGridFrame } from './label-frames.js';
import { createSvgPath, encodeQrCode } from './qr-code.js';

const LABEL_FONT_FAMILY = 'IBMPlexSans-SemiBold';

// Paper has the same colors in both themes.
const PAPER_COLOR = '#FFFFFF';
const INK_COLOR = '#000000';
const OUTLINE_COLOR = '#C4C4C4';
const HATCH_COLOR = '#E2E2E2';

/** Outlines the die-cut labels and hatches the first `usedCount` of them. */
function GridOutlines({ format, usedCount }) {
  return (
    <>
      <Defs>
        <Pattern
          id="hatch"
          patternUnits="userSpaceOnUse"
          width={16}
          height={16}
        >
          <Path
            d="M-4 4l8-8M0 16L16 0M12 20l8-8"
            stroke={HATCH_COLOR}
            strokeWidth={4}
          />
        </Pattern>
      </Defs>
      {range(getStartPositionCount(format)).map(index => {
        const { x, y, width, height } = getGridFrame(format.grid, index);
        return (
          <Rect
            key={index}
            x={x}
            y={y}
            width={width}
            height={height}
            rx={6}
            fill={index < usedCount ? 'url(#hatch)' : 'none'}
            stroke={OUTLINE_COLOR}
            strokeDasharray="4 3"
          />
        );
      })}
    </>
  );
}

// Memoized apart from its position, so that moving a label does not encode it again.
const CodePath = memo(function CodePath({ url, errorCorrectionLevel, size }) {
  const { moduleCount, runs } = encodeQrCode({ url, errorCorrectionLevel });
  return (
    <Path d={createSvgPath(runs)} transform={`scale(${size / moduleCount})`} />
  );
});

function PrintedLabel({ code, textLines, cutMarks }) {
  const { x, y, ...codeProps } = code;
  return (
    <G fill={INK_COLOR}>
      <G transform={`translate(${x} ${y})`}>
        <CodePath {...codeProps} />
      </G>
      {textLines.map((line, index) => (
        <Text
          key={index}
          x={line.x}
          y={line.y}
          fontFamily={LABEL_FONT_FAMILY}
          fontSize={line.fontSize}
        >
          {line.text}
        </Text>
      ))}
      {cutMarks.map((cutMark, index) => (
        <Line key={index} {...cutMark} stroke={INK_COLOR} />
      ))}
    </G>
  );
}

/** Draws one page of `layOutLabels` at the size of its parent. */
export const LabelPage = memo(function LabelPage({
  format,
  pageSize: { width, height },
  labelLayouts,
  usedCount,
}) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={PAPER_COLOR} />
      {getStartPositionCount(format) > 1 && (
        <GridOutlines format={format} usedCount={usedCount} />
      )}
      {labelLayouts.map(labelLayout => (
        <PrintedLabel key={labelLayout.code.url} {...labelLayout} />
      ))}
    </Svg>
  );
});
