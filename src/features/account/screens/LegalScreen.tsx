import { firmRoutes } from '@meokjul/domain/firm';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded, Page, PushedScreen, Text } from '../../../components';
import { useLanguage } from '../../../i18n/language';
import { cacheKeys, useRouteQuery } from '../../../infrastructure';
import type { ScreenProps } from '../../../routes';

const BULLET = '• ';

/** A text that starts with a bullet gets a hanging indent. */
function Paragraph({ text }: { text: string }) {
  const isListItem = text.startsWith(BULLET);
  return (
    <View className="flex-row gap-1">
      {isListItem && (
        <Text aria-hidden color="subtle">
          {BULLET}
        </Text>
      )}
      <Text color="subtle" selectable className="flex-1">
        {isListItem ? text.slice(BULLET.length) : text}
      </Text>
    </View>
  );
}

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
              <View key={heading} className="gap-2 py-1">
                <Text role="heading" variant="strong">
                  {heading}
                </Text>
                {body.split('\n').map(line => (
                  <Paragraph key={line} text={line} />
                ))}
              </View>
            ))}
          </Page>
        )}
      </Loaded>
    </PushedScreen>
  );
}
