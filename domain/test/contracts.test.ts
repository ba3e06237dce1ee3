import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOfAmounts } from '../src/amounts';
import { instalmentsOf } from '../src/contractAmounts';
import { changedItems, changedLines } from '../src/contractChanges';
import { withCommas } from '../src/numbers';
import { readPastedItems } from '../src/pastedItems';

const seeded = { seed: 5 };

/** Rows are written with | for a tab. */
function pasted(...rows: string[]) {
  const { items, leftOut } = readPastedItems(
    rows.join('\r\n').replaceAll('|', '\t'),
  );
  return [
    items.map(({ label, amount }) => `${label}=${amount}`),
    leftOut.map(({ row, why }) => `${row} ${why}`),
  ];
}

test('pasted rows give the items alone, and a note of what was left out', () => {
  assert.deepEqual(
    pasted(
      '망원동 아파트 견적서 2026',
      '',
      '항목|금액',
      '철거|1,200,000원',
      '',
      '설계|₩3,000,000',
      '입주 청소|서비스',
      '합 계 (VAT 포함)|4,200,000',
      '',
    ),
    [
      ['철거=1200000', '설계=3000000', '입주 청소=0'],
      ['1 no_amount', '3 header', '8 total'],
    ],
  );
});

test('the amount is the line total, not a number, a quantity, a unit price or a tax', () => {
  const rows = [
    '1|도배|㎡|100|12,000|1,200,000|120,000|실크',
    '2|"욕실 ""A""\n타일"|식|1|900,000|900,000|90,000|',
  ];
  const items = ['도배=1200000', '욕실 "A" 타일=900000'];
  assert.deepEqual(pasted(...rows), [items, []]);
  assert.deepEqual(
    pasted('No|품명|단위|수량|단가|공급가액|세액|비고', ...rows),
    [items, ['1 header']],
  );
  assert.deepEqual(
    pasted(
      '품명|규격|수량|재료비||노무비||합계|',
      '|||단가|금액|단가|금액|단가|금액',
      '강마루|7.5T|10|30,000|300,000|20,000|200,000|50,000|500,000',
    ),
    [['강마루 7.5T=500000'], ['1 header', '2 header']],
  );
});

test('a sheet with unit prices alone is multiplied out', () => {
  assert.deepEqual(
    pasted(
      'Item|Qty|Price',
      'Tiling|1.15|12,350',
      'Lights|some|45,000',
      'Film|1.255|100,000',
    ),
    [['Tiling=14203'], ['1 header', '3 unclear', '4 unclear']],
  );
});

test("a sheet's own unit scales its bare numbers", () => {
  assert.deepEqual(pasted('공종|금액(만원)', '철거|120.5', '도배|300만원')[0], [
    '철거=1205000',
    '도배=3000000',
  ]);
  assert.deepEqual(pasted('|(단위: 천원)', '공종|금액', '철거|1,200')[0], [
    '철거=1200000',
  ]);
});

test('what cannot be an item is named, never guessed', () => {
  assert.deepEqual(
    pasted(
      '철거|900,000',
      '창호|1억 2천',
      '가구|별도 협의',
      '조명|1.200.000',
      '|50,000',
      '특별 할인|100,000',
      '조정|-5,000',
      '철거 소계|900,000',
      '부가세 10%|90,000',
    ),
    [
      ['철거=900000'],
      [
        '2 unclear',
        '3 unclear',
        '4 unclear',
        '5 no_label',
        '6 discount',
        '7 discount',
        '8 total',
        '9 total',
      ],
    ],
  );
});

test("a whole estimate's letterhead, totals and payment terms add nothing to the contract", () => {
  const totals = [
    '철거 계',
    '총 견적가',
    '최종 금액',
    'VAT 포함 금액',
    '공사 총액',
    'Total amount',
  ];
  assert.deepEqual(
    pasted(
      '사업자번호|1234567891',
      '공사 면적|84',
      '항목|금액',
      '철거|1,200,000',
      '설 계|300,000',
      '계약금 10%|150,000',
      '1차 중도금|600,000',
      '입금 계좌|1002123456',
      ...totals.map(name => `${name}|1,500,000`),
    ),
    [
      ['철거=1200000', '설 계=300000'],
      [
        '1 not_item',
        '2 not_item',
        '3 header',
        '6 not_item',
        '7 not_item',
        '8 not_item',
        ...totals.map((_, place) => `${9 + place} total`),
      ],
    ],
  );
});

test('a remark or a discount column takes nothing from an item', () => {
  assert.deepEqual(
    pasted(
      'No|항목|비고|금액|할인 금액',
      '1|철거|부가세 별도|1,200,000|100,000',
      '2|타일|할인|200,000|',
      '합계|||1,400,000|100,000',
    ),
    [
      ['철거=1200000', '타일=200000'],
      ['1 header', '4 total'],
    ],
  );
});

test('materials and labour are added up where the sheet does not', () => {
  const twoRows = ['품명|수량|재료비||노무비|', '||단가|금액|단가|금액'];
  const [tiling] = pasted(...twoRows, '타일|2|3,000|6,000|2,000|4,000');
  assert.deepEqual(tiling, ['타일=10000']);
  assert.deepEqual(
    pasted(
      '공종|재료비|노무비',
      '철거|-|900,000',
      '도배|1,500,000|1,000,000',
      '가구|협의|300,000',
    ),
    [
      ['철거=900000', '도배=2500000'],
      ['1 header', '4 unclear'],
    ],
  );
});

test('lines from a message are read too', () => {
  assert.deepEqual(
    pasted(
      '견적 2026',
      '철거 공사 1,200,000원',
      '도배: 300만 원',
      '욕실 2칸 - 1억 2천만',
      '합계 124,200,000',
      '타일 500,000 50,000',
    ),
    [
      ['철거 공사=1200000', '도배=3000000', '욕실 2칸=120000000'],
      ['1 no_amount', '5 total', '6 no_amount'],
    ],
  );
});

test('any list of items survives a trip through a spreadsheet', () => {
  const item = fc.record({
    label: fc.stringMatching(/^[가-힣a-z][가-힣a-z0-9",.()]{0,8} 시공$/),
    amount: fc.integer({ min: 0, max: 2_000_000_000 }),
  });
  fc.assert(
    fc.property(
      fc.array(item, { minLength: 1 }),
      fc.boolean(),
      (items, hasHeader) => {
        const rows = items.map(
          ({ label, amount }) =>
            `"${label.replaceAll('"', '""')}"\t ${withCommas(amount)} `,
        );
        const text = [
          hasHeader ? '항목\t금액' : '',
          ...rows,
          `합계\t${sumOfAmounts(items)}`,
        ].join('\n');
        assert.deepEqual(
          readPastedItems(text.normalize('NFD')).items,
          items.map(one => ({ ...one })),
        );
      },
    ),
    seeded,
  );
});

test('instalments add up to the total, and only the last takes a remainder', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e11 }),
      fc.uniqueArray(fc.integer({ min: 1, max: 9999 }), { maxLength: 11 }),
      (total, cuts) => {
        const edges = [0, ...cuts.sort((a, b) => a - b), 10_000];
        const parts = edges.slice(1).map((edge, at) => edge - edges[at]);
        const due = instalmentsOf(
          total,
          parts.map(part => ({ label: '회차', percent: part / 100 })),
        );
        assert.equal(sumOfAmounts(due), total);
        due.slice(0, -1).forEach(({ amount }, at) => {
          const short = total * parts[at] - amount * 10_000;
          assert.ok(short >= 0 && short < 10_000);
        });
      },
    ),
    seeded,
  );
});

test('changed items are told from unchanged ones of the same name, in any order', () => {
  const items = (...pairs) =>
    pairs.map(([label, amount]) => ({ label, amount }));
  assert.deepEqual(
    changedItems(
      items(['타일', 1], ['타일', 2], ['철거', 3]),
      items(['청소', 0], ['타일', 2], ['타일', 5]),
    ),
    [
      { label: '타일', before: 1, after: 5 },
      { label: '청소', after: 0 },
      { label: '철거', before: 3 },
    ],
  );
});

test('no change to the terms goes unshown, a moved line included', () => {
  assert.deepEqual(changedLines('가\n나\n\n다\n라', '가\n마\n다\n라\n바'), {
    removed: ['나'],
    added: ['마', '바'],
  });
  const lines = fc.array(fc.constantFrom('가', '나', '다', '라'));
  fc.assert(
    fc.property(lines, lines, (before, after) => {
      const { removed, added } = changedLines(
        before.join('\n'),
        after.join('\n'),
      );
      assert.deepEqual(
        [...before, ...added].sort(),
        [...after, ...removed].sort(),
      );
      assert.equal(
        removed.length + added.length === 0,
        before.join() === after.join(),
      );
    }),
    { ...seeded, numRuns: 500 },
  );
});
