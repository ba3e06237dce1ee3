import { useTranslation } from 'react-i18next';
import {
  Card,
  InlineForm,
  Loaded,
  Page,
  PushedScreen,
  RowGroup,
  Section,
  Text,
  TextField,
} from '../../../components';
import type { ScreenProps } from '../../../routes';
import { useHasSms } from '../../firm';
import { CustomerRow } from '../components/CustomerRow';
import { InvitationCard } from '../components/InvitationCard';
import { useCustomers } from '../hooks/useCustomers';

export function CustomersScreen({ route }: ScreenProps<'Customers'>) {
  const { t } = useTranslation();
  const hasSms = useHasSms();
  const { people, inviteForm, remove, confirm, cancel } = useCustomers(
    route.params.projectId,
  );
  return (
    <PushedScreen title={t('projects.customers.title')}>
      <Loaded query={people}>
        {({ customers, invitations }) => (
          <Page>
            <Card className="p-4">
              <InlineForm
                form={inviteForm}
                submitLabel={t('projects.customers.invite')}
              >
                <TextField
                  name="address"
                  label={t(
                    hasSms ? 'projects.customers.address' : 'account.email',
                  )}
                  hint={t('projects.customers.addressHint')}
                  inputMode="email"
                  autoCapitalize="none"
                  autoCorrect={false}
                  onSubmitEditing={inviteForm.submit}
                />
              </InlineForm>
            </Card>
            {invitations.length > 0 && (
              <Section
                title={t('projects.customers.invitations')}
                count={invitations.length}
              >
                {invitations.map(invitation => (
                  <InvitationCard
                    key={invitation.id}
                    invitation={invitation}
                    onConfirm={confirm}
                    onCancel={cancel}
                  />
                ))}
              </Section>
            )}
            <Section
              title={t('projects.customers.members')}
              count={customers.length}
            >
              {customers.length > 0 ? (
                <RowGroup>
                  {customers.map(customer => (
                    <CustomerRow
                      key={customer.id}
                      customer={customer}
                      onRemove={remove}
                    />
                  ))}
                </RowGroup>
              ) : (
                <Text color="subtle">{t('projects.customers.none')}</Text>
              )}
            </Section>
          </Page>
        )}
      </Loaded>
    </PushedScreen>
  );
}
