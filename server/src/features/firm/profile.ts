import type { Firm } from '@meokjul/domain/firm';
import { getTableColumns } from 'drizzle-orm';
import type { Database } from '../../infrastructure/database/connect';
import { firmProfile } from './tables';

const { sole: _sole, ...profileColumns } = getTableColumns(firmProfile);

const unfilled: Firm = {
  name: '',
  representative: '',
  businessNumber: '',
  licenceNumber: '',
  address: '',
  phone: '',
  email: '',
  terms: null,
};

export async function readFirm(db: Database): Promise<Firm> {
  const [profile] = await db.select(profileColumns).from(firmProfile);
  return profile ?? unfilled;
}
