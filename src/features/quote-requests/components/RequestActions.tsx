import type { QuoteRequest } from '@meokjul/domain/quoteRequests';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, Button } from '../../../components';
import { useIsStaff } from '../../../infrastructure';
import { useScreens } from '../../../routes';

/** The next step from a request: its project, the firm's phone number, or, for staff, an answer or a project. */
export function RequestActions({ request }: { request: QuoteRequest }) {
  const { projectId, status, answeredAt } = request;
  const { t } = useTranslation();
  const screens = useScreens();
  const isStaff = useIsStaff();
  return (
    <ActionBar>
      {projectId ? (
        <Button
          label={t('requests.openProject')}
          onPress={() => screens.navigate('Project', { projectId })}
        />
      ) : isStaff ? (
        // The main action is at the right, as in every other bar.
        <View
          className={`flex-wrap gap-2 ${status === 'quoted' ? 'flex-row' : 'flex-row-reverse'}`}
        >
          <Button
            className="grow"
            variant={status === 'quoted' ? 'outline' : 'primary'}
            label={t(
              answeredAt && status !== 'reviewing'
                ? 'requests.answerAgain'
                : 'requests.answer',
            )}
            onPress={() => screens.navigate('RequestAnswer', { request })}
          />
          <Button
            className="grow"
            variant={status === 'quoted' ? 'primary' : 'outline'}
            label={t('requests.makeProject')}
            onPress={() =>
              screens.navigate('ProjectForm', { requestId: request.id })
            }
          />
        </View>
      ) : (
        <Button
          icon="Phone"
          variant={status === 'quoted' ? 'primary' : 'outline'}
          label={t('requests.contactFirm')}
          onPress={() => screens.navigate('Firm')}
        />
      )}
    </ActionBar>
  );
}
