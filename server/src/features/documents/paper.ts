import { Refusal } from '@meokjul/domain/errors';
import type { Firm } from '@meokjul/domain/firm';
import type { Database } from '../../infrastructure/database/connect';
import { readFirm } from '../firm';

export type Fact = [label: string, value: string];

interface Party {
  role: string;
  rows: Fact[];
}

interface Column {
  title: string;
  /** In points. Columns without one share what is left. */
  width?: number;
  align?: 'right' | 'center';
}

export type Block =
  | { type: 'heading'; text: string }
  /** Line breaks are kept, and a line such as `제3조 (공사 기간)` is set in bold. */
  | { type: 'paragraph'; text: string }
  | { type: 'footnote'; text: string }
  | { type: 'facts'; rows: Fact[] }
  /** The sum that the document is about. `text` comes from `printWonInFull`. */
  | { type: 'amount'; label: string; text: string }
  /** The last of `totals` is set as the grand total. */
  | {
      type: 'table';
      columns: Column[];
      rows: string[][];
      totals?: Fact[];
      small?: boolean;
    }
  | { type: 'parties'; parties: Party[] }
  /** JPEG or PNG, two to a line. */
  | { type: 'pictures'; title: string; images: Uint8Array[] }
  | { type: 'signature'; image: Uint8Array; name: string; caption: string };

/** What a document says, with nothing of how it is set. */
export interface Paper {
  title: string;
  /** Names the document at the foot of every page. */
  reference: string;
  blocks: Block[];
}

/** The firm's profile, which a document cannot be issued without. */
export async function requireFirm(db: Database) {
  const firm = await readFirm(db);
  if (!firm.name) {
    throw new Refusal('firm_unfilled');
  }
  return firm;
}

export const firmParty = (firm: Omit<Firm, 'terms'>): Party => ({
  role: '시공자',
  rows: [
    ['상호', firm.name],
    ['대표자', firm.representative],
    ['사업자등록번호', firm.businessNumber],
    ['실내건축공사업 등록', firm.licenceNumber],
    ['주소', firm.address],
    ['연락처', `${firm.phone} · ${firm.email}`],
  ],
});
