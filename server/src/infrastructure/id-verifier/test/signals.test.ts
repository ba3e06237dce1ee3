import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@meokjul/domain/seoul';
import fc from 'fast-check';
import sharp from 'sharp';
import { diceOf } from '../../../../../dev/id-cards/dice';
import { CARD, drawFace, type Face } from '../../../../../dev/id-cards/face';
import { inventHolder } from '../../../../../dev/id-cards/holders';
import { paint, pretendard } from '../../../../../dev/id-cards/svg';
import type { Glyph } from '../card/card';
import { decodePhoto, encoderOf, frameOf, type Raster } from '../pixels/raster';
import { impossibleDates } from '../signals/dates';
import { digitOffLine, patchedDigit } from '../signals/digits';
import { greyCopy } from '../signals/greyCopy';
import { missingPortrait } from '../signals/portrait';
import { fingerprintOf, reusedPicture } from '../signals/reuse';
import type { Finding } from '../signals/signal';
import { otherName, specimenMark } from '../signals/words';

const box = { left: 0, top: 0, right: 1, bottom: 1 };
const reasonsOf = (findings: Finding[]) =>
  findings.map(({ reason }) => reason).join();

const judgeDates = (number: string, day: string, kind = 'resident') =>
  reasonsOf(
    impossibleDates({
      kind,
      birth: {
        box,
        digits: number.slice(0, 6),
        centuryDigit: number[7] ? Number(number[7]) : undefined,
      },
      issue: { box, day },
      today: '2026-03-02',
    }),
  );

test('dates fail only where they cannot be true', () => {
  for (const [expected, number, issued, kind] of [
    ['', '880412-1', '2026-03-02'],
    ['impossible_issue_date', '880412-1', '2026-03-03'],
    ['impossible_issue_date', '880412-1', '2019-02-29'],
    ['impossible_birth_date', '880230-', '2019-06-03'],
    ['impossible_birth_date', '881301-2', '2019-06-03'],
    ['impossible_birth_date', '880412-3', '2019-06-03'],
    ['impossible_birth_date', '000229-1', '2019-06-03'],
    ['', '000229-3', '2019-06-03'],
    ['impossible_age', '880412-9', '2019-06-03'],
    ['impossible_age', '050302-1', '2019-06-03'],
    ['', '050303-1', '2019-06-03'],
    ['issued_too_young', '080101-4', '2024-12-31'],
    ['', '080101-4', '2025-01-01'],
    ['', '080101-', '2024-12-31'],
    ['', '080101-4', '2024-01-01', 'licence'],
    ['issued_too_young', '080101-8', '2023-12-31', 'licence'],
    ['', '750101-5', '2019-06-03', 'licence'],
  ]) {
    assert.equal(
      judgeDates(number, issued, kind),
      expected,
      `${number} ${issued}`,
    );
  }
});

test('a card issued to an adult never fails, with its century covered or not', () => {
  fc.assert(
    fc.property(fc.nat(30_000), fc.boolean(), (days, covered) => {
      const born = addDays('1925-01-01', days);
      const century = born < '2000' ? 2 : 4;
      return (
        judgeDates(
          `${born.replaceAll('-', '').slice(2)}-${covered ? '' : century}`,
          addDays(born, 17 * 366),
        ) === ''
      );
    }),
    { seed: 1 },
  );
});

test('a name may be one jamo off, in its surest reading only', () => {
  const matches = (signerName: string, ...readings: string[]) =>
    otherName({ signerName, name: { box, readings } }).length === 0;
  assert.ok(matches('이 도윤'.normalize('NFD'), '이도윤'));
  assert.ok(matches('이도윤', '이도운'));
  assert.ok(matches('이도윤', '어모운', '이도윤'));
  assert.ok(!matches('이도윤', '이도훈', '이도운'));
  assert.ok(!matches('김민', '김민수'));
  assert.ok(!matches('Emma Clarke', '엠마'));
});

test('a specimen is known by its mark, also misread, and an ordinary card is not', () => {
  const marked = (words: string) =>
    specimenMark({ print: [{ box, words }] }).length > 0;
  assert.deepEqual(
    [
      '견본',
      '건본',
      '(견본용)',
      'Specimen',
      '종보통',
      '주민등록증',
      '본',
      '',
    ].filter(marked),
    ['견본', '건본', '(견본용)', 'Specimen'],
  );
});

/** Six digits 40 high, on a line that slopes and a ground that darkens along it. */
function digitRows(place = -1, change?: (glyph: Glyph) => Partial<Glyph>) {
  const row = Array.from({ length: 6 }, (_, at): Glyph => {
    const ground = [220 - 12 * at, 210 - 12 * at, 190 - 12 * at];
    const glyph = {
      box: { ...box, left: at },
      along: 30 * at,
      top: 2 * at - 20,
      bottom: 2 * at + 20,
      ground: { behind: ground, above: ground, below: ground },
    };
    return at === place ? { ...glyph, ...change(glyph) } : glyph;
  });
  return { digitRows: [row] };
}
const placesOf = (findings: Finding[]) =>
  findings.map(finding => finding.box.left);

test('a moved digit is off its line; a slope or a blot is not', () => {
  for (const place of [0, 3, 5]) {
    assert.deepEqual(
      placesOf(
        digitOffLine(
          digitRows(place, ({ top, bottom }) => ({
            top: top - 6,
            bottom: bottom - 6,
          })),
        ),
      ),
      [place],
    );
  }
  assert.deepEqual(digitOffLine(digitRows()), []);
  assert.deepEqual(
    digitOffLine(digitRows(2, ({ top }) => ({ top: top - 9 }))),
    [],
  );
});

test('white behind one digit is a patch; a shadow or a streak of light is not', () => {
  const white = [240, 240, 240];
  assert.deepEqual(
    placesOf(
      patchedDigit(
        digitRows(1, ({ ground }) => ({
          ground: { ...ground, behind: white },
        })),
      ),
    ),
    [1],
  );
  assert.deepEqual(patchedDigit(digitRows()), []);
  assert.deepEqual(
    patchedDigit(
      digitRows(1, ({ ground }) => ({
        ground: { ...ground, behind: white, above: white },
      })),
    ),
    [],
  );
});

async function faceWith(
  portrait: Face['portrait'],
  seed = 1,
  kind = 'resident',
) {
  const dice = diceOf(seed);
  const { svg } = drawFace(
    {
      kind,
      portrait,
      holder: inventHolder(dice),
      font: pretendard('Medium'),
      covered: 0,
    },
    dice,
  );
  const { data, ...size } = await paint(svg, CARD, 8);
  return decodePhoto(
    await sharp(data, { raw: { ...size, channels: 4 } })
      .png()
      .toBuffer(),
  );
}
const changed = async (
  face: Raster,
  change: (image: ReturnType<typeof sharp>) => ReturnType<typeof sharp>,
) => decodePhoto(await change(encoderOf(face)).jpeg().toBuffer());
const face = await faceWith('shaded');

test('a grey copy is told from a colour card under a warm lamp, and under a coloured slip', async () => {
  const underLamp = (card: Raster) =>
    changed(card, image => image.linear([1, 0.85, 0.6], [0, 0, 0]));
  const copy = await changed(face, image => image.greyscale());
  assert.equal(
    reasonsOf(greyCopy({ face: await underLamp(face), secrets: [] })),
    '',
  );
  assert.equal(
    reasonsOf(greyCopy({ face: await underLamp(copy), secrets: [] })),
    'grey_copy',
  );

  const slip = {
    create: { width: 220, height: 60, channels: 3, background: 'yellow' },
  };
  const covered = await changed(copy, image =>
    image.composite([{ input: slip, left: 180, top: 160 }]),
  );
  assert.equal(
    reasonsOf(
      greyCopy({
        face: covered,
        secrets: [{ left: 180, top: 160, right: 400, bottom: 220 }],
      }),
    ),
    'grey_copy',
  );
});

test('a portrait must be there, and not be a flat drawing', async () => {
  for (const kind of ['resident', 'licence']) {
    for (const [portrait, expected] of [
      ['shaded', ''],
      ['flat', 'portrait_missing'],
      ['none', 'portrait_missing'],
    ]) {
      assert.equal(
        reasonsOf(
          missingPortrait({ kind, face: await faceWith(portrait, 2, kind) }),
        ),
        expected,
        `${kind} ${portrait}`,
      );
    }
  }
});

test('a picture is known again after turning, shrinking and saving, and a like card is not', async () => {
  const othersFingerprints = [fingerprintOf(face, frameOf(face))];
  const judge = (photo: Raster, corners = frameOf(photo)) =>
    reasonsOf(
      reusedPicture({
        fingerprint: fingerprintOf(photo, corners),
        othersFingerprints,
      }),
    );
  const turned = await changed(face, image => image.rotate(90).resize(360));
  const [first, ...rest] = frameOf(turned);
  assert.equal(judge(turned, [...rest, first]), 'picture_reused');
  assert.equal(judge(await faceWith('shaded', 3)), '');
});
