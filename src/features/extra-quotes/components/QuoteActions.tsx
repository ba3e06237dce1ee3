import { isUndecided, type ExtraQuote } from '@meokjul/domain/extraQuotes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionBar, Button, useOpen } from '../../../components';
import { useIsStaff, useOfflineReason } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { ReasonDialog } from './ReasonDialog';

export function QuoteActions({ quote }: { quote: ExtraQuote }) {
  const { id: quoteId, projectId } = quote;
  const { t } = useTranslation();
  const screens = useScreens();
  const isStaff = useIsStaff();
  const offline = useOfflineReason();
  const dialog = useOpen();
  const move = isStaff ? 'withdraw' : 'reject';
  const isOpen = isUndecided(quote);
  return (
    <>
      {isOpen && (
        <ActionBar note={offline}>
          <View className="flex-row flex-wrap gap-2">
            <Button
              variant="outline"
              label={t(`quotes.${move}.open`)}
              disabled={Boolean(offline)}
              onPress={dialog.open}
              className="grow"
            />
            {!isStaff && (
              <Button
                icon="PenLine"
                label={t('quotes.approve.open')}
                disabled={Boolean(offline)}
                onPress={() =>
                  screens.navigate('QuoteApproval', { projectId, quoteId })
                }
                className="grow-[3]"
              />
            )}
          </View>
        </ActionBar>
      )}
      {isStaff && !isOpen && quote.status !== 'approved' && (
        <ActionBar>
          <Button
            variant="outline"
            icon="FilePenLine"
            label={t('quotes.form.again')}
            onPress={() =>
              screens.navigate('ExtraQuoteForm', { projectId, earlier: quote })
            }
          />
        </ActionBar>
      )}
      <ReasonDialog
        {...dialog.props}
        visible={dialog.props.visible && isOpen}
        quote={quote}
        move={move}
      />
    </>
  );
}
