import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { PagedResource } from '../queries/resource';
import { colors } from '../theme';
import { Button } from './Button';

/** The end of a paged list: a spinner while pages remain, or a retry after a page failed. */
export function PagedListFooter({
  resource,
}: {
  resource: PagedResource<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!resource.hasNextPage) {
    return null;
  }
  return resource.error && !resource.isFetchingNextPage ? (
    <Button
      label={t('common.retry')}
      variant="secondary"
      onPress={resource.fetchNextPage}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
    />
  );
}
