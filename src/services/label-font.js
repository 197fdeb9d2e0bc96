import { FontWeight, Skia } from '@shopify/react-native-skia';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { readFile } from './file-system.js';

const ASSET_PATHS = {
  ios: 'IBMPlexSans-SemiBold.ttf',
  android: 'fonts/IBMPlexSans-SemiBold.ttf',
};
const UNWRAPPED_LINE_WIDTH = 100_000;

// A paragraph, unlike a single Skia font, shapes text and falls back across system fonts.
function createParagraph(text, fontSize) {
  const builder = Skia.ParagraphBuilder.Make({ maxLines: 1 });
  builder.pushStyle({
    color: Skia.Color('black'),
    fontSize,
    fontStyle: { weight: FontWeight.SemiBold },
  });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(UNWRAPPED_LINE_WIDTH);
  return paragraph;
}

export const labelFont = {
  loadBytes: () => readFile(BlobUtil.fs.asset(ASSET_PATHS[Platform.OS])),
  async renderTextImage(text, { fontSize }) {
    const paragraph = createParagraph(text, fontSize);
    const [{ baseline }] = paragraph.getLineMetrics();
    const width = Math.max(1, Math.ceil(paragraph.getMaxIntrinsicWidth()));
    const height = Math.ceil(paragraph.getHeight());
    const surface = Skia.Surface.Make(width, height);
    paragraph.paint(surface.getCanvas(), 0, 0);
    const pngBytes = surface.makeImageSnapshot().encodeToBytes();
    surface.dispose();
    return { pngBytes, width, height, baseline };
  },
};
