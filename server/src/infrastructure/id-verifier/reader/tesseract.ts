import korean from '@tesseract.js-data/kor';
import sharp from 'sharp';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { brightnesses, stripOf } from '../pixels/raster';
import { quantile } from '../pixels/statistics';
import type { TextReader } from './textReader';

const MARGIN = 12;

/** Tesseract's Korean, from the installed package: it fetches nothing and writes no cache. */
export async function openTesseract(): Promise<Pick<TextReader, 'readHangul'>> {
  const worker = await createWorker(korean.code, OEM.LSTM_ONLY, {
    langPath: korean.langPath,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  });

  return {
    async readHangul(image, line, height) {
      const strip = stripOf(image, line, height);
      const greys = brightnesses(strip);
      const [ink, ground] = [quantile(greys, 0.02), quantile(greys, 0.6)];
      const blackOnWhite = Uint8ClampedArray.from(
        greys,
        grey => (255 * (grey - ink)) / (ground - ink),
      );
      const png = await sharp(blackOnWhite, {
        raw: { width: strip.width, height, channels: 1 },
      })
        .extend({
          top: MARGIN,
          bottom: MARGIN,
          left: MARGIN,
          right: MARGIN,
          background: 'white',
        })
        .png()
        .toBuffer();
      const { data } = await worker.recognize(png);
      return {
        text: data.text.replace(/\s/g, ''),
        confidence: data.confidence / 100,
      };
    },
  };
}
