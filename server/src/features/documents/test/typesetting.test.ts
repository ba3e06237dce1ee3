import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import {
  openPdf,
  pagesOf,
  verifySeal,
} from '../../../../../test/support/seals';
import type { Block } from '../paper';
import applySeal from '../pdf/applySeal';
import compose from '../pdf/compose';
import makeCertificate from '../pdf/makeCertificate';
import { BOTTOM, LEFT, WIDTH } from '../pdf/sheet';

const at = new Date();
const paperOf = (...blocks: Block[]) => ({
  title: '제목',
  reference: '참조',
  blocks,
});
const set = (...blocks: Block[]) => compose({ paper: paperOf(...blocks), at });
const withoutFooter = (page: string) => page.replace(/참조 \d+ \/ \d+\s*$/, '');
const solid = (text: string) => text.replace(/\s/g, '');

const folder = await mkdtemp(join(tmpdir(), 'meokjul-'));
after(() => rm(folder, { recursive: true }));

async function attach(bytes: Uint8Array | string) {
  const attachmentPath = join(folder, randomUUID());
  await writeFile(attachmentPath, bytes);
  return compose({ paper: paperOf(), at, attachmentPath });
}

function madeElsewhere(options: object, fill = (_: PDFKit.PDFDocument) => {}) {
  const pdf = new PDFDocument(options).font('Helvetica').text('Theirs');
  fill(pdf);
  pdf.end();
  return buffer(pdf);
}

const certificate = {
  password: 'p',
  p12: makeCertificate({ name: '온결', password: 'p', at }),
};
const seal = async original =>
  Buffer.from(
    await applySeal({ original, evidence: paperOf(), certificate, at }),
  );

test('200 items and 20,000 characters of terms are all there, under repeated headers and page numbers', async () => {
  const rows = Array.from({ length: 200 }, (_, place) => [
    `${place + 1}번 공사`,
    `${place}원`,
  ]);
  const terms = Array.from(
    { length: 600 },
    (_, place) =>
      `㉠ 甲 홍길동(洪吉童)과 乙은 ${place}째 약속을 성실히 지킨다.${place % 9 ? ' ' : '\n'}`,
  ).join('');
  assert.ok(terms.length > 20_000);
  const pages = await pagesOf(
    await set(
      {
        type: 'table',
        columns: [
          { title: '항목' },
          { title: '금액', width: 100, align: 'right' },
        ],
        rows,
        totals: [['합계', '끝']],
      },
      { type: 'paragraph', text: terms },
    ),
  );
  pages.forEach((page, place) => {
    assert.ok(page.trim().endsWith(`참조 ${place + 1} / ${pages.length}`));
    assert.equal(/^(제목 )?항목 금액 /.test(page), page.includes('번 공사'));
  });
  assert.equal(
    solid(pages.map(withoutFooter).join('')).replaceAll('항목금액', ''),
    solid(`제목${rows.flat().join('')}합계끝${terms}`),
  );
});

test('any text, also a cell taller than a page, comes out whole and inside the margins', async () => {
  const piece = fc
    .tuple(
      fc.constantFrom(
        '도배 ',
        '욕실',
        '洪',
        '㉠',
        'W',
        '3x4 -> ',
        '1,000원',
        '(㎡)',
        '\n',
        '\t',
        '줄\n',
        '"·" ',
      ),
      fc.integer({ min: 1, max: 70 }),
    )
    .map(([text, times]) => text.repeat(times));
  await fc.assert(
    fc.asyncProperty(
      fc.array(piece, { minLength: 1, maxLength: 12 }),
      async pieces => {
        const text = pieces.join('');
        const pdf = await set(
          {
            type: 'table',
            columns: [{ title: '머리', width: 120 }],
            rows: [[text]],
          },
          { type: 'facts', rows: [['', text]] },
          { type: 'paragraph', text },
        );
        const printed = solid((await pagesOf(pdf)).map(withoutFooter).join(''));
        assert.equal(
          printed.replaceAll('머리', ''),
          `제목${solid(text).repeat(3)}`,
        );
        for (const page of (await openPdf(pdf)).pages) {
          for (const { str, width, transform } of (await page.getTextContent())
            .items) {
            const [x, y] = [transform[4], page.view[3] - transform[5]];
            const isInside =
              x >= LEFT && x + width <= LEFT + WIDTH + 1 && y <= BOTTOM;
            assert.ok(isInside || /^(참조|[\d/ ]*)$/.test(str), str);
          }
        }
      },
    ),
    { seed: 5, numRuns: 6, examples: [[['줄\n'.repeat(120)]]] },
  );
});

test("an attachment's pages keep the size, turn and fonts that they inherit, and lend them to none of ours", async () => {
  const drawing = 'BT /F 12 Tf 20 20 Td (Theirs) Tj ET';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R/OpenAction<</S/JavaScript/JS(1)>>>>',
    '<</Type/Pages/Count 1/Kids[3 0 R]/Rotate 90/CropBox[0 0 300 200]>>',
    '<</Type/Pages/Count 1/Kids[4 0 R]/Parent 2 0 R/MediaBox[0 0 400 200]/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Courier>>>>>>>>',
    '<</Type/Page/Parent 3 0 R/Contents 5 0 R>>',
    `<</Length ${drawing.length}>>\nstream\n${drawing}\nendstream`,
  ];
  // With bytes before its header and no cross-reference table, as some scanners write them.
  const sealed = await seal(
    await attach(
      `scan\n%PDF-1.4\n${objects.map((body, place) => `${place + 1} 0 obj\n${body}\nendobj\n`).join('')}trailer\n<</Root 1 0 R>>\n%%EOF`,
    ),
  );
  await verifySeal(sealed);
  const { document, pages } = await openPdf(sealed);
  assert.deepEqual(
    pages.map(({ rotate, view }) => `${rotate} ${Math.round(view[2])}`),
    ['0 595', '90 300', '0 595'],
  );
  const [{ str, width }] = (await pages[1].getTextContent()).items;
  assert.deepEqual(
    [str, Math.round(width)],
    ['Theirs', Math.round(6 * 12 * 0.6)],
  );
  assert.equal(await document.getJSActions(), null);
});

test('an attached form keeps its values, and can no longer be filled in', async () => {
  const form = await madeElsewhere({}, pdf =>
    pdf.initForm().formText('name', 72, 100, 200, 20, { value: 'Alice' }),
  );
  const sealed = await seal(await attach(form));
  await verifySeal(sealed);
  const [{ fieldValue, readOnly }] = await (
    await openPdf(sealed)
  ).pages[1].getAnnotations();
  assert.deepEqual([fieldValue, readOnly], ['Alice', true]);
});

test('an encrypted, signed or unreadable attachment is refused with its reason', async () => {
  assert.equal(
    await attach(await madeElsewhere({ userPassword: 'open' })),
    'attachment_encrypted',
  );
  assert.equal(
    await attach(await madeElsewhere({ ownerPassword: 'edit' })),
    'attachment_encrypted',
  );
  assert.equal(await attach(await seal(await set())), 'attachment_signed');
  assert.equal(
    await attach('%PDF-1.7 and nothing more'),
    'attachment_unreadable',
  );
});
