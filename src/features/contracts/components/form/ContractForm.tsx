import { isWhole } from '@meokjul/domain/contracts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ChoiceField,
  FormScreen,
  Notice,
  TextField,
} from '../../../../components';
import { useOnline } from '../../../../infrastructure';
import { FirmUnfilled } from '../../../firm';
import { FileField } from '../../../media';
import { useContractForm, type FormStart } from '../../hooks/useContractForm';
import { RewriteCard } from '../RewriteCard';
import { ItemRows } from './ItemRows';
import { Payments, useShares } from './Payments';

const styles = StyleSheet.create({ terms: { maxHeight: 288 } });

export function ContractForm(start: FormStart) {
  const { t } = useTranslation();
  const online = useOnline();
  const { form, preview, saveDraft, upload, rewrite } = useContractForm(start);
  const addsUp = isWhole(useShares(form.fields.control));
  const { customers, unsigned } = start;
  return (
    <FormScreen
      form={form}
      title={t('contracts.form.title')}
      submitLabel={t('contracts.form.issue')}
      doneMessage={t(
        form.result === 'draft'
          ? 'contracts.form.drafted'
          : 'contracts.form.issued',
      )}
      unsaved={upload.changed}
      blocked={addsUp ? undefined : t('fields.instalments_not_whole')}
    >
      <FirmUnfilled />
      {unsigned && (
        <Notice
          tone="info"
          message={t('contracts.form.replaces', { version: unsigned.version })}
        />
      )}
      {rewrite && (
        <>
          <RewriteCard request={rewrite} />
          <TextField
            optional
            multiline
            name="reply"
            label={t('contracts.rewrite.reply')}
          />
        </>
      )}
      <ChoiceField
        name="signerId"
        label={t('contracts.form.signer')}
        choices={customers.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
        }))}
      />
      <TextField
        name="signerName"
        label={t('contracts.form.signerName')}
        hint={t('contracts.form.signerNameHint')}
        autoCorrect={false}
      />
      <ItemRows />
      <Payments />
      <TextField
        multiline
        style={styles.terms}
        name="terms"
        label={t('contracts.terms')}
        hint={t('contracts.form.termsHint')}
      />
      <FileField
        optional
        upload={upload}
        label={t('contracts.attachment')}
        hint={t('contracts.form.attachmentHint')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...preview}
          variant="outline"
          icon="Eye"
          label={t('contracts.form.preview')}
          disabled={!online || !addsUp}
          className="grow"
        />
        <Button
          {...saveDraft}
          variant="outline"
          icon="FilePenLine"
          label={t('contracts.form.saveDraft')}
          disabled={!online || !addsUp}
          className="grow"
        />
      </View>
    </FormScreen>
  );
}
