import {
  checkDigitFits,
  readBusinessNumber,
} from '@meokjul/domain/businessNumber';
import { DEFAULT_TERMS } from '@meokjul/domain/contractTerms';
import { firmRoutes, type Firm } from '@meokjul/domain/firm';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  FormScreen,
  LoadedScreen,
  Notice,
  TextField,
  useOpen,
  useSubmitForm,
} from '../../../components';
import {
  cacheKeys,
  useChanged,
  useRouteQuery,
  useService,
} from '../../../infrastructure';

/** Pages of terms scroll inside a box that fits above the keyboard. */
const TERMS_BOX = { height: 260 };

function TermsField() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const isOwn = useWatch({ name: 'terms' }) !== DEFAULT_TERMS;
  const restoring = useOpen();
  return (
    <>
      <TextField
        multiline
        name="terms"
        label={t('firm.terms')}
        hint={t('firm.termsHint')}
        style={TERMS_BOX}
      />
      {isOwn && (
        <Button
          compact
          variant="plain"
          icon="Undo2"
          label={t('firm.restoreTerms')}
          onPress={restoring.open}
        />
      )}
      <ConfirmDialog
        {...restoring.props}
        title={t('firm.terms')}
        body={t('firm.restoreBody')}
        confirmLabel={t('firm.restoreTerms')}
        onConfirm={() =>
          setValue('terms', DEFAULT_TERMS, { shouldDirty: true })
        }
      />
    </>
  );
}

function FirmForm({ firm }: { firm: Firm }) {
  const { t } = useTranslation();
  const api = useService('api');
  const changed = useChanged();
  const form = useSubmitForm({
    schema: firmRoutes.save.body,
    initial: { ...firm, terms: firm.terms ?? DEFAULT_TERMS },
    async send({ terms, ...details }) {
      // Untouched terms are not stored, so that the firm gets later corrections to them.
      await api(firmRoutes.save, {
        body: { ...details, terms: terms === DEFAULT_TERMS ? null : terms },
      });
      changed({ type: 'firm.changed' });
    },
  });
  function echoNumber(typed: string) {
    const number = readBusinessNumber(typed) ?? undefined;
    return number && !checkDigitFits(number)
      ? t('firm.checkNumber', { number })
      : number === typed
        ? undefined
        : number;
  }
  return (
    <FormScreen
      form={form}
      title={t('firm.edit')}
      submitLabel={t('common.save')}
      doneMessage={t('common.saved')}
    >
      <Notice tone="info" message={t('firm.formNote')} />
      <TextField name="name" label={t('firm.name')} />
      <TextField name="representative" label={t('firm.representative')} />
      <TextField
        name="businessNumber"
        label={t('firm.businessNumber')}
        placeholder="000-00-00000"
        inputMode="numeric"
        echo={echoNumber}
      />
      <TextField name="licenceNumber" label={t('firm.licenceNumber')} />
      <TextField name="address" label={t('firm.address')} />
      <TextField
        name="phone"
        label={t('firm.phone')}
        placeholder="02-000-0000"
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        name="email"
        label={t('firm.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TermsField />
    </FormScreen>
  );
}

export function FirmFormScreen() {
  const { t } = useTranslation();
  // A save replaces the whole profile, so the form never starts from a cached one.
  const query = useRouteQuery(
    cacheKeys.firmForm,
    firmRoutes.read,
    {},
    { gcTime: 0 },
  );
  return (
    <LoadedScreen title={t('firm.edit')} query={query}>
      {firm => <FirmForm firm={firm} />}
    </LoadedScreen>
  );
}
