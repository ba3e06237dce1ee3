import { firmRoutes } from '@meokjul/domain/firm';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded, Page, PushedScreen, Text } from '../../../components';
import { useLanguage } from '../../../i18n/language';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';

export function LegalScreen({ route: { params } }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const text = useRouteQuery(
    cacheKeys.legal(params.page, language),
    firmRoutes.legalText,
    { params, query: { language } },
  );
  return (
    <PushedScreen title={t(`account.legal.${params.page}`)}>
      <Loaded query={text}>
        {({ sections }) => (
          <Page>
            {sections.map(({ heading, body }) => (
              <View key={heading} className="gap-1 py-1">
                <Text role="heading" variant="strong">
                  {heading}
                </Text>
                <Text color="subtle" selectable>
                  {body}
                </Text>
              </View>
            ))}
          </Page>
        )}
      </Loaded>
    </PushedScreen>
  );
}
