import { lineAmount } from './amounts';
import type { ItemFields } from './contracts';
import { readDecimal } from './fields';
import { amountIfManMeant, readMoney } from './money';

export interface LeftOutRow {
  /** Counts from 1, as in the spreadsheet. */
  row: number;
  text: string;
  why:
    | 'header'
    | 'not_item'
    | 'total'
    | 'discount'
    | 'no_amount'
    | 'no_label'
    | 'unclear';
}

const oneOf = (words: string) =>
  new RegExp(`^(${words.replace(/\s+/g, '|')})$`);

const AMOUNT_HEADING = oneOf(`.{0,4}금액 합계 총액 소계 계 견적가 공사비 비용
  공급가액? amount total linetotal totalprice cost`);
const PRICE_HEADING = oneOf('단가 가격 price unitprice rate');
const PART_HEADING = oneOf('재료비 자재비 노무비 인건비 시공비 경비');
const QUANTITY_HEADING = oneOf('수량 물량 qty quantity');
const ASIDE_HEADING =
  oneOf(`no 번호 순번 연번 단위 수량 물량 단가 세액 부가세 비고 메모
  qty quantity unit unitprice rate vat tax notes? remarks?`);
const TOTAL =
  oneOf(`.*[합소총누]계(금?액)? 계 총합 .*총금?액 (총|최종)?(공사|견적|계약)?금액
  (총|순|최종)(공사비|견적가?|비용) 공급가액? (부가세|vat)(별도|포함)?(금액)? 부가가치세 세액
  (sub|grand)?total(amount|price|cost)? sum tax`);
/** A trade's own total, such as `목공사 계`. Without the space it could be 설계. */
const SECTION_TOTAL = /\S{2} 계$/;
/** What an estimate says around its table, beside a number that is no price. */
const NOT_ITEM = oneOf(`차?(계약|착수|중도|잔|선)금 연락처 전화 휴대폰 팩스
  .*계좌 .*(계좌|전화|사업자|등록|견적)번호 tel fax phone`);
const DISCOUNT = /(할인|네고|절사|에누리|discount)(금?액)?$|^dc$/;
const UNIT =
  oneOf(`식 개 개소 조 세트 평 자 장 롤 통 인 품 일 회 대 짝 틀 톤 박스
  m ea set lot box`);
const FREE = oneOf('서비스 무상 무료 free');

/** A cell's word without spacing, numbers or a bracketed remark: `[합 계] (VAT 10%)` is 합계. */
const wordOf = (cell: string) =>
  cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(.)[([][^([]*[)\]]$/, '$1')
    .replace(/[^a-z가-힣]/g, '');

// A spreadsheet quotes a cell that holds a tab, a line break or a quotation mark.
const CELL = /(?:"((?:[^"]|"")*)"|([^\t\n]*))([\t\n])/g;

function splitTable(pasted: string) {
  const rows: string[][] = [];
  let cells: string[] = [];
  const text = `${pasted.normalize('NFC').replace(/\r\n?/g, '\n')}\n`;
  for (const [, quoted, plain = '', end] of text
    .replace(/[\u200b\ufeff]/g, '')
    .matchAll(CELL)) {
    const cell = quoted?.replace(/""/g, '"') ?? plain;
    cells.push(cell.replace(/\s+/g, ' ').trim());
    if (end === '\n') {
      rows.push(cells);
      cells = [];
    }
  }
  return rows;
}

/** `unit` is what a note such as (단위: 천원) says a bare number counts. */
function amountIn(cell: string, unit = '') {
  if (FREE.test(wordOf(cell)) && !/\p{Nd}/u.test(cell)) {
    return 0;
  }
  const spelled = readDecimal(cell) === null ? cell : `${cell}${unit}원`;
  return /\p{Nd}|원$/u.test(cell) && amountIfManMeant(spelled) === null
    ? readMoney(spelled)
    : null;
}

/** A line from a message or a note, such as `도배: 300만원`. A bare small number may be a year or a count. */
function splitLine(line: string) {
  const words = line.split(/ [-–] |[ :]+/);
  const isPrice = (part: string) =>
    amountIn(part) !== null && !/^\d{1,4}$/.test(part);
  for (let at = Math.max(1, words.length - 5); at < words.length; at++) {
    const [head, tail] = [words.slice(0, at), words.slice(at).join(' ')];
    if (isPrice(tail) && !head.some(isPrice)) {
      return [head.join(' '), tail];
    }
  }
  return [line];
}

/** With no header to name it: the line totals are the column that adds up to most. */
function largestColumn(rows: string[][]) {
  const sums: number[] = [];
  for (const cells of rows) {
    cells.forEach((cell, at) => {
      sums[at] = (sums[at] ?? 0) + Math.abs(amountIn(cell) ?? 0);
    });
  }
  return sums.lastIndexOf(Math.max(...sums));
}

const placesOf = (cells: string[], heading: RegExp) =>
  cells.flatMap((cell, at) => (heading.test(wordOf(cell)) ? at : []));

const isHeader = (cells: string[]) =>
  cells.filter(Boolean).length > 1 &&
  (placesOf(cells, PART_HEADING).length > 1 ||
    [AMOUNT_HEADING, PRICE_HEADING].some(
      heading => placesOf(cells, heading).length > 0,
    )) &&
  !cells.some(cell => /\d{3}/.test(cell) || amountIn(cell) !== null);

interface Layout {
  amountAt: number;
  /** Set where the sheet prices materials and labour apart, and never adds them up. */
  partsAt?: number[];
  /** Set where the sheet gives unit prices and no line totals. */
  quantityAt?: number;
  /** Columns that are no part of an item's name. */
  aside: number[];
  unit?: string;
}

const unitNotedIn = (text = '') =>
  /(?:단위\s*:?|[([])\s*(천|만|백만)\s*원/.exec(text.normalize('NFKC'))?.[1];

function layoutUnder(header: string[], above: Layout): Layout {
  const discounts = placesOf(header, DISCOUNT);
  const totals = placesOf(header, AMOUNT_HEADING).filter(
    at => !discounts.includes(at),
  );
  const prices = placesOf(header, PRICE_HEADING);
  const parts = placesOf(header, PART_HEADING);
  const places = [totals, prices, parts].find(some => some.length > 0) ?? [
    above.amountAt,
  ];
  // A header of two rows names 금액 under each of materials, labour and, last, their sum.
  const amountAt = Math.max(...places);
  const areParts =
    places === parts || (above.partsAt && places === totals && !header[0]);
  return {
    amountAt,
    partsAt: areParts ? places : undefined,
    quantityAt:
      places === prices ? placesOf(header, QUANTITY_HEADING)[0] : undefined,
    aside: [
      ...above.aside.filter(at => !header[at]),
      ...placesOf(header, ASIDE_HEADING),
    ],
    unit: unitNotedIn(header[amountAt]) ?? above.unit,
  };
}

function sumOfParts(parts: string[], unit?: string) {
  const filled = parts.filter(cell => !/^-?$/.test(cell));
  const amounts = filled.flatMap(cell => amountIn(cell, unit) ?? []);
  return filled.length > 0 && amounts.length === filled.length
    ? amounts.reduce((sum, amount) => sum + amount)
    : null;
}

function amountOfRow(cells: string[], layout: Layout) {
  const { amountAt, partsAt, quantityAt, unit } = layout;
  if (partsAt) {
    return sumOfParts(
      partsAt.map(at => cells[at] ?? ''),
      unit,
    );
  }
  const price = amountIn(cells[amountAt] ?? '', unit);
  const quantity =
    quantityAt === undefined ? 1 : readDecimal(cells[quantityAt] ?? '');
  // `lineAmount` would round a third decimal away.
  return price === null ||
    quantity === null ||
    Number(quantity.toFixed(2)) !== quantity
    ? null
    : lineAmount(quantity, price);
}

function readRow(
  cells: string[],
  layout: Layout,
): ItemFields | LeftOutRow['why'] {
  const { amountAt, aside } = layout;
  const isText = (cell: string, at: number) =>
    at !== amountAt && /\p{L}/u.test(cell) && amountIn(cell) === null;
  const isName = (cell: string, at: number) =>
    isText(cell, at) &&
    !aside.includes(at) &&
    (at === cells.findIndex(isText) || !UNIT.test(wordOf(cell)));
  const left = cells.slice(0, amountAt);
  const side = left.some(isText) ? left : cells;
  const names = side.filter(isName);
  const label = names.join(' ');
  // A merged 합계 cell lands in the first column, but a remark such as 부가세 별도 makes no item a total.
  const words = (
    label ? [...side.slice(0, 1), ...names] : side.filter(isText)
  ).map(wordOf);
  const amount = amountOfRow(cells, layout);

  if (words.some(word => TOTAL.test(word)) || SECTION_TOTAL.test(label)) {
    return 'total';
  }
  if (words.some(word => NOT_ITEM.test(word))) {
    return 'not_item';
  }
  if (amount === null) {
    return label && cells[amountAt] ? 'unclear' : 'no_amount';
  }
  if (amount < 0 || words.some(word => DISCOUNT.test(word))) {
    return 'discount';
  }
  return label ? { label, amount } : 'no_label';
}

/** The items in rows copied from a spreadsheet, and every other row that was not blank, with why it was left out. */
export function readPastedItems(pasted: string) {
  const table = splitTable(pasted);
  const rows = table.some(cells => cells.filter(Boolean).length > 1)
    ? table
    : table.map(cells => splitLine(cells.join('')));
  let layout: Layout = { amountAt: largestColumn(rows), aside: [] };
  const firstHeader = rows.findIndex(isHeader);
  const items: ItemFields[] = [];
  const leftOut: LeftOutRow[] = [];

  rows.forEach((cells, at) => {
    const text = cells.filter(Boolean).join(' ');
    const read = isHeader(cells) ? 'header' : readRow(cells, layout);
    if (read === 'header') {
      layout = layoutUnder(cells, layout);
    } else if (
      read === 'no_amount' &&
      (at < firstHeader || /단위/.test(text))
    ) {
      layout.unit = unitNotedIn(text) ?? layout.unit;
    }
    if (at < firstHeader && typeof read !== 'string') {
      leftOut.push({ row: at + 1, text, why: 'not_item' });
    } else if (typeof read !== 'string') {
      items.push(read);
    } else if (text) {
      leftOut.push({ row: at + 1, text, why: read });
    }
  });
  return { items, leftOut };
}
