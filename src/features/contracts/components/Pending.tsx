import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, type Loadable } from '../../../components';
import { useFormat } from '../../../i18n/format';

/** Holds the place of one part of a screen while that loads, or says why it did not. */
export function Pending({ query }: { query: Loadable<unknown> }) {
  const { t } = useTranslation();
  const format = useFormat();
  return query.error ? (
    <Notice tone="danger" message={format.failure(query.error)}>
      <Button
        compact
        variant="outline"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={query.refetch}
      />
    </Notice>
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="h-24 rounded-2xl bg-muted"
    />
  );
}
