import {
  contractFields,
  contractRoutes,
  DEFAULT_INSTALMENTS,
  instalmentFields,
  instalmentList,
  itemFields,
  itemList,
  typedPercent,
  acceptanceReply,
  type Contract,
} from '@meokjul/domain/contracts';
import { MAX_TERMS_CHARACTERS } from '@meokjul/domain/contractTerms';
import { text } from '@meokjul/domain/fields';
import { typedMoney } from '@meokjul/domain/money';
import { withCommas } from '@meokjul/domain/numbers';
import { MINUTE } from '@meokjul/domain/seoul';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { z } from 'zod';
import { useSubmitForm } from '../../../components';
import { useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { useFileUpload } from '../../media';
import { useContractCache } from './useContract';

const schema = contractFields
  .omit({ attachmentFileId: true, draftId: true })
  .extend({
    items: itemList(itemFields.extend({ amount: typedMoney })),
    instalments: instalmentList(
      instalmentFields.extend({ percent: typedPercent }),
    ),
    terms: text(MAX_TERMS_CHARACTERS),
    reply: acceptanceReply,
  });
export type TypedContract = z.input<typeof schema>;

type Intent = 'issue' | 'draft' | 'preview';

/** Appending a large attachment takes the server a while. */
const TYPESETTING = { timeout: MINUTE };

export interface FormStart {
  projectId: string;
  customers: { id: string; displayName: string }[];
  defaultTerms: string;
  /** The version that the form is filled from. */
  base?: Contract;
  /** The unsigned version that issuing would replace. */
  unsigned?: Contract;
}

function typedFrom({
  customers,
  defaultTerms,
  base,
}: FormStart): TypedContract {
  const former = customers.find(({ id }) => id === base?.signerId);
  const signer = former ?? (customers.length === 1 ? customers[0] : undefined);
  return {
    signerId: signer?.id ?? '',
    signerName: (former ? base?.signerName : signer?.displayName) ?? '',
    items: base?.items.map(({ label, amount }) => ({
      label,
      amount: withCommas(amount),
    })) ?? [{ label: '', amount: '' }],
    vat: base?.vat ?? 'included',
    instalments: (base?.instalments ?? DEFAULT_INSTALMENTS).map(
      ({ label, percent }) => ({ label, percent: String(percent) }),
    ),
    terms: base?.terms ?? defaultTerms,
    reply: '',
  };
}

export function useContractForm(start: FormStart) {
  const { projectId, customers, base, unsigned } = start;
  const api = useService('api');
  const cache = useContractCache(projectId);
  const screens = useScreens();
  const intent = useRef<Intent>('issue');
  // Held still, so that a retry after a lost reply is the same request again.
  const [{ rewrite, draftId }] = useState({
    rewrite:
      unsigned?.status === 'rewrite_requested' ? unsigned.rewriteRequest : null,
    draftId: base?.status === 'draft' ? base.id : undefined,
  });
  const upload = useFileUpload({
    kind: 'document',
    projectId,
    initial:
      base?.attachmentFileId && base.attachmentName
        ? { id: base.attachmentFileId, name: base.attachmentName }
        : undefined,
  });

  const form = useSubmitForm({
    schema,
    initial: typedFrom(start),
    async send({ reply, ...values }, formId) {
      const chosen = intent.current;
      const params = { id: projectId };
      const clientId = `${chosen}-${formId}`;
      const attachmentFileId = await upload.finish();
      const contract = { ...values, attachmentFileId, draftId };
      if (chosen === 'preview') {
        const { id, fileName, mime } = await api(
          contractRoutes.preview,
          { params, body: contract },
          TYPESETTING,
        );
        const file = { fileId: id, fileName, mime };
        screens.navigate('FileViewer', { ...file, title: fileName });
        return chosen;
      }
      await (rewrite && chosen === 'issue'
        ? api(
            contractRoutes.decideRewrite,
            {
              params: { id: rewrite.id },
              body: { decision: 'accept', reply, contract, clientId },
            },
            TYPESETTING,
          )
        : api(
            contractRoutes.issue,
            {
              params,
              body: { ...contract, draft: chosen === 'draft', clientId },
            },
            TYPESETTING,
          ));
      cache.reload();
      return chosen;
    },
  });

  const { subscribe, setValue } = form.fields;
  const nameAfter = useEffectEvent((signerId: string) => {
    const signer = customers.find(({ id }) => id === signerId);
    setValue('signerName', signer?.displayName ?? '');
  });
  useEffect(
    () =>
      subscribe({
        name: 'signerId',
        formState: { values: true },
        callback: ({ name, values }) =>
          name === 'signerId' && nameAfter(values.signerId),
      }),
    [subscribe],
  );

  const buttonFor = (action: Intent) => ({
    busy: form.busy && intent.current === action,
    onPress() {
      if (!form.busy) {
        intent.current = action;
      }
      return form.submit();
    },
  });
  const issue = buttonFor('issue');
  return {
    form: {
      ...form,
      submit: issue.onPress,
      busy: issue.busy,
      sent: form.sent && form.result !== 'preview',
    },
    preview: buttonFor('preview'),
    saveDraft: buttonFor('draft'),
    upload,
    rewrite,
  };
}
