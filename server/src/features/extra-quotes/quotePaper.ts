import { withCommas } from '@meokjul/domain/numbers';
import { seoulDay } from '@meokjul/domain/seoul';
import {
  firmParty,
  printDay,
  printWon,
  printWonInFull,
  type Block,
  type Paper,
} from '../documents';
import type { QuoteRow } from './tables';

const EFFECT =
  '고객이 이 견적을 승인하면 위 내역대로 공사 범위, 공사 대금과 공사 기간이 바뀝니다. 그 밖의 사항은 이 공사의 계약을 따릅니다.';

export function quotePaper(
  quote: QuoteRow,
  customerName: string,
  images: Uint8Array[],
): Paper {
  const { firm, project } = quote.particulars;
  const photos: Block = { type: 'pictures', title: '현장 사진', images };
  return {
    title: `추가·변경 공사 견적서 제${quote.number}호`,
    reference: `${project.name} · 문서 번호 ${quote.id}`,
    blocks: [
      {
        type: 'facts',
        rows: [
          ['공사명', project.name],
          ['현장', project.siteLabel],
          ['발행일', printDay(seoulDay(quote.createdAt))],
          [
            '공사 기간',
            quote.addedDays ? `${quote.addedDays}일 연장` : '변동 없음',
          ],
        ],
      },
      {
        type: 'amount',
        label: '합계 (부가세 포함)',
        text: printWonInFull(quote.total),
      },
      { type: 'heading', text: '변경 사유' },
      { type: 'paragraph', text: quote.reason },
      { type: 'heading', text: '내역' },
      {
        type: 'table',
        columns: [
          { title: '번호', width: 38, align: 'center' },
          { title: '항목' },
          { title: '수량', width: 70, align: 'right' },
          { title: '단가 (원)', width: 102, align: 'right' },
          { title: '금액 (원)', width: 102, align: 'right' },
        ],
        rows: quote.lines.map(({ label, qty, unitPrice, amount }, place) => [
          String(place + 1),
          label,
          ...[qty, unitPrice, amount].map(withCommas),
        ]),
        totals: [
          ['공급가액', printWon(quote.subtotal)],
          ['부가가치세 (10%)', printWon(quote.tax)],
          ['합계', printWon(quote.total)],
        ],
      },
      { type: 'footnote', text: EFFECT },
      {
        type: 'parties',
        parties: [
          firmParty(firm),
          { role: '고객', rows: [['성명', customerName]] },
        ],
      },
      ...(images.length > 0 ? [photos] : []),
    ],
  };
}
