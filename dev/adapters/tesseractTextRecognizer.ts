import languageUrl from '@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz?url';
import { createWorker, OEM, PSM, type Line, type Worker } from 'tesseract.js';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import coreUrl from 'tesseract.js-core/tesseract-core-simd.wasm.js?url';
import type { RecognizedLine } from '../../src/domain/menu/recognizedPage';
import type { TextRecognizer } from '../../src/services/TextRecognizer';

// Tesseract reads menus best in greyscale, at about this size, as sparse text.
const LONG_EDGE_PIXELS = 2200;
const MAX_UPSCALE = 2;

let workerPromise: Promise<Worker> | undefined;

export const tesseractTextRecognizer: TextRecognizer = {
  async recognizeLines(photoUri) {
    const bitmap = await createImageBitmap(await (await fetch(photoUri)).blob()).catch(() => null);
    if (!bitmap) {
      return { status: 'unreadableFile' };
    }
    const canvas = drawGreyscale(bitmap);
    workerPromise ??= startWorker();
    const { data } = await (await workerPromise).recognize(canvas, {}, { blocks: true });
    const lines = (data.blocks ?? []).flatMap(block => block.paragraphs).flatMap(paragraph => paragraph.lines);
    return {
      status: 'recognized',
      page: { width: canvas.width, height: canvas.height, lines: lines.map(convertLine) },
    };
  },
};

async function startWorker(): Promise<Worker> {
  const worker = await createWorker(
    'chi_sim',
    OEM.LSTM_ONLY,
    {
      workerPath: workerUrl,
      corePath: coreUrl,
      langPath: languageUrl.slice(0, languageUrl.lastIndexOf('/')),
      cacheMethod: 'none',
    },
    'debug_file /dev/null',
  );
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, preserve_interword_spaces: '1' });
  return worker;
}

function drawGreyscale(bitmap: ImageBitmap): OffscreenCanvas {
  const scale = Math.min(MAX_UPSCALE, LONG_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale));
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.filter = 'grayscale(1)';
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

function convertLine({ text, bbox: { x0, y0, x1, y1 } }: Line): RecognizedLine {
  return { text: text.trim(), frame: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 } };
}
