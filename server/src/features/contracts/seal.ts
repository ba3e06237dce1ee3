import {
  CONTRACT_TITLE,
  SEALED_CONTRACT_NAME,
} from '@meokjul/domain/contracts';
import {
  withoutPartialConsents,
  type TrailAction,
} from '@meokjul/domain/contractStatus';
import { and, eq, isNull } from 'drizzle-orm';
import { defineSeal, printWon } from '../documents';
import { referenceOf, VAT_NOTE } from './paper';
import { readContract } from './readContracts';
import { announceChange, trailOf } from './steps';
import { contracts } from './tables';

const stepNames: Record<TrailAction, string> = {
  issued: '계약서 발행',
  consent_changed: '일부 항목 동의',
  consented: '모든 항목 동의',
  consent_withdrawn: '항목 동의 철회',
  id_not_confirmed: '신분증 제출 (재촬영 안내)',
  id_passed: '신분증 자동 확인',
  id_passed_on_review: '신분증 사진 검토 확인',
  id_passed_in_person: '신분증 대면 확인',
  id_retake_asked: '신분증 재촬영 요청',
  id_lapsed: '본인 확인 기한 만료',
  rewrite_requested: '재작성 요청',
  rewrite_declined: '재작성 요청 거절',
  superseded: '계약서 대체',
  signed: '전자서명 동의 및 서명',
};

const howIdWasChecked: Partial<Record<TrailAction, string>> = {
  id_passed: '신분증 사진을 자동으로 확인함',
  id_passed_on_review: '관리자가 신분증 사진을 검토하여 확인함',
  id_passed_in_person: '관리자가 대면하여 실물 신분증을 확인함',
};

const unsealed = and(
  eq(contracts.status, 'signed'),
  isNull(contracts.signedFileId),
);

export const contractSeal = defineSeal({
  name: 'contract',

  awaiting: db =>
    db.select({ id: contracts.id }).from(contracts).where(unsealed),

  async order(context, id) {
    const contract = await readContract(context, id);
    const { projectId, signerId, signerName, signatureFileId, signedAt } =
      contract;
    const { documentFileId: fileId, documentSha256: sha256 } = contract;
    if (
      contract.signedFileId ||
      !(fileId && sha256 && signatureFileId && signedAt)
    ) {
      return undefined;
    }
    const events = withoutPartialConsents(await trailOf(context, id));
    const idChecked = events
      .flatMap(({ action }) => howIdWasChecked[action] ?? [])
      .slice(-1);
    return {
      projectId,
      title: CONTRACT_TITLE,
      reference: referenceOf(contract),
      fileName: SEALED_CONTRACT_NAME,
      original: { fileId, sha256 },
      signerId,
      signerName,
      signatureFileId,
      signedAt,
      facts: [
        ['공사명', contract.particulars.project.name],
        ['계약 금액', `${printWon(contract.total)} (${VAT_NOTE})`],
        ['항목 동의', `공사 항목 ${contract.items.length}개에 모두 동의함`],
        ['본인 확인', idChecked.join()],
      ],
      trail: events.map(({ action, actorId, actorName, at, ip, device }) => ({
        action: stepNames[action],
        who: actorId === signerId ? signerName : (actorName ?? '시스템'),
        at,
        ip,
        device,
      })),
    };
  },

  async record(tx, id, signedFileId) {
    const [sealed] = await tx.db
      .update(contracts)
      .set({ signedFileId })
      .where(and(eq(contracts.id, id), unsealed))
      .returning({ projectId: contracts.projectId });
    if (sealed) {
      announceChange(tx, sealed);
    }
    return sealed !== undefined;
  },
});
