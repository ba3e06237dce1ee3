import { toPyeong } from '@meokjul/domain/area';
import { CONTRACT_TITLE } from '@meokjul/domain/contracts';
import { withCommas } from '@meokjul/domain/numbers';
import { seoulDay } from '@meokjul/domain/seoul';
import {
  firmParty,
  printDay,
  printWon,
  printWonInFull,
  type Fact,
  type Paper,
} from '../documents';
import type { Wording } from './wording';

export const VAT_NOTE = '부가가치세 포함';

export const referenceOf = ({ id, version }: Pick<Wording, 'id' | 'version'>) =>
  `제${version}판 · ${id}`;

/** A contract as the typesetter takes it. */
export function paperOf(wording: Wording, attachmentName?: string): Paper {
  const { particulars, items, instalments, total } = wording;
  const { project, firm } = particulars;
  const facts: Fact[] = [
    ['공사명', project.name],
    ['공사 장소', project.siteLabel],
    [
      '면적',
      `${withCommas(project.areaM2)}㎡ (${withCommas(toPyeong(project.areaM2))}평)`,
    ],
    [
      '공사 기간',
      `${printDay(project.startDate)} ~ ${printDay(project.endDate)}`,
    ],
    ['발행일', printDay(seoulDay(wording.createdAt))],
  ];
  if (attachmentName) {
    facts.push(['첨부 문서', `${attachmentName} (본문 뒤에 이어짐)`]);
  }
  return {
    title: CONTRACT_TITLE,
    reference: referenceOf(wording),
    blocks: [
      { type: 'facts', rows: facts },
      {
        type: 'amount',
        label: `계약 금액\n(${VAT_NOTE})`,
        text: printWonInFull(total),
      },
      {
        type: 'parties',
        parties: [
          {
            role: '고객',
            rows: [
              ['성명', wording.signerName],
              ['서명', '서명본 끝의 전자서명 증명서에 표시'],
            ],
          },
          firmParty(firm),
        ],
      },
      { type: 'heading', text: '공사 항목' },
      {
        type: 'table',
        columns: [
          { title: '번호', width: 44, align: 'center' },
          { title: '항목' },
          {
            title: `금액 (부가세 ${wording.vat === 'added' ? '별도' : '포함'})`,
            width: 130,
            align: 'right',
          },
        ],
        rows: items.map(({ label, amount }, place) => [
          String(place + 1),
          label,
          amount === 0 ? '서비스' : printWon(amount),
        ]),
        totals: [
          ['공급가액', printWon(wording.subtotal)],
          ['부가가치세', printWon(wording.tax)],
          ['합계', printWon(total)],
        ],
      },
      { type: 'heading', text: '대금 지급 일정' },
      {
        type: 'table',
        columns: [
          { title: '회차', width: 44, align: 'center' },
          { title: '구분' },
          { title: '비율', width: 70, align: 'right' },
          { title: '금액', width: 130, align: 'right' },
        ],
        rows: instalments.map(({ label, percent, amount }, place) => [
          String(place + 1),
          label,
          `${percent}%`,
          printWon(amount),
        ]),
      },
      { type: 'heading', text: '계약 조건' },
      { type: 'paragraph', text: wording.terms },
    ],
  };
}
