import { isStaff, type Language } from '@meokjul/domain/accounts';
import { isEmail, showAddress } from '@meokjul/domain/addresses';
import { invalidField } from '@meokjul/domain/errors';
import { INVITATION_DAYS } from '@meokjul/domain/invitations';
import { DAY, later } from '@meokjul/domain/seoul';
import { and, eq } from 'drizzle-orm';
import type { Actor, Transaction } from '../../infrastructure/context';
import { sole, takeTurn } from '../../infrastructure/database/queries';
import { sendLetter } from '../../infrastructure/messages/deliver';
import { holderOf, readUser } from '../accounts';
import { readFirm } from '../firm';
import { customersOf, requireProject } from '../projects';
import { openInvitations } from './openInvitations';
import { invitations } from './tables';

// It names no project or site: a mistyped address must learn nothing about a customer.
const invitationLetter = (language: Language, firm: string, address: string) =>
  ({
    ko: {
      subject: `[${firm || '먹줄'}] 공사 현장에 초대합니다`,
      text: `[${firm || '먹줄'}] 공사 진행 상황을 먹줄 앱에서 보실 수 있습니다. ${INVITATION_DAYS}일 안에 앱에서 ${address} 계정으로 가입하거나 로그인해 주세요. 담당자가 확인하면 현장이 나타납니다.`,
    },
    en: {
      subject: `[${firm || 'Meokjul'}] You are invited to follow your project`,
      text: `[${firm || 'Meokjul'}] You can follow your project in the Meokjul app. Sign up or sign in as ${address} within ${INVITATION_DAYS} days. The project appears once our staff confirm you.`,
    },
  })[language];

export async function invite(
  tx: Transaction,
  actor: Actor,
  projectId: string,
  address: string,
) {
  const { db, clock } = tx;
  await requireProject(tx, actor, projectId);
  await takeTurn(db, `invitations to ${projectId}`);
  const holder = await holderOf(db, address);
  const readOpen = () =>
    openInvitations(
      tx,
      and(
        eq(invitations.projectId, projectId),
        eq(invitations.address, address),
      ),
    );
  if (!isEmail(address) && !tx.sms) {
    throw invalidField('address', 'sms_unavailable');
  }
  if (holder && isStaff(holder)) {
    throw invalidField('address', 'address_is_staff');
  }
  if (holder && (await customersOf(db, projectId)).includes(holder.id)) {
    throw invalidField('address', 'already_member');
  }
  if ((await readOpen()).length > 0) {
    throw invalidField('address', 'already_invited');
  }

  await db.insert(invitations).values({
    projectId,
    address,
    invitedBy: actor.id,
    expiresAt: later(clock.now(), INVITATION_DAYS * DAY).toISOString(),
    createdAt: clock.now().toISOString(),
  });
  const { language } = holder ?? (await readUser(db, actor.id));
  const { name } = await readFirm(db);
  await sendLetter(tx, {
    to: address,
    ...invitationLetter(language, name, showAddress(address)),
  });
  tx.emit({ type: 'project.changed', projectId, subject: 'project' });
  return sole(await readOpen());
}
