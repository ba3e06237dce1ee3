import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { nameOnDisk } from '../src/fileNames';
import { PDF_MIME } from '../src/media';

test('a file keeps its name, unless a phone could not save, share or open it so', () => {
  for (const [given, mime, saved] of [
    ['안방 평면도.pdf'.normalize('NFD'), PDF_MIME, '안방 평면도.pdf'],
    ['거실 v1.2 (최종).JPEG', 'image/jpeg', '거실 v1.2 (최종).JPEG'],
    ['도면 #2 50%?.pdf', PDF_MIME, '도면 _2 50__.pdf'],
    ['../도면.jpg', 'image/png', '_도면.png'],
    ['scan', PDF_MIME, 'scan.pdf'],
    ['.pdf', PDF_MIME, 'file.pdf'],
  ]) {
    assert.equal(nameOnDisk(given, mime), saved);
  }
});

test('any name fits a file system and survives being a URL', () => {
  const names = ['grapheme', 'binary-ascii'].map(unit =>
    fc.string({ unit, maxLength: 300, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.oneof(...names), given => {
      const name = nameOnDisk(given, PDF_MIME);
      assert(Buffer.byteLength(name) <= 250);
      assert.equal(
        decodeURIComponent(
          new URL(`file:///${encodeURI(name)}`).pathname.split('/')[1],
        ),
        name,
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
