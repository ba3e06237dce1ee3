import { accountRoutes, isStaff } from '@meokjul/domain/accounts';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField, useSubmitForm } from '../../../components';
import { useService, useUser } from '../../../infrastructure';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const api = useService('api');
  const session = useService('session');
  const user = useUser();
  const form = useSubmitForm({
    schema: accountRoutes.editMe.body,
    initial: { displayName: user.displayName, title: user.title ?? '' },
    send: body => api(accountRoutes.editMe, { body }).then(session.setUser),
  });
  return (
    <FormScreen
      form={form}
      title={t('myPage.profile')}
      submitLabel={t('common.save')}
      doneMessage={t('common.saved')}
    >
      <TextField
        name="displayName"
        label={t('account.name')}
        hint={isStaff(user) ? undefined : t('account.nameHint')}
        autoComplete="name"
      />
      {isStaff(user) && (
        <TextField
          optional
          name="title"
          label={t('myPage.title')}
          placeholder={t('myPage.titleExample')}
          hint={t('myPage.titleHint')}
        />
      )}
    </FormScreen>
  );
}
