import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreachableError } from '../api/errors';
import { describeError } from '../i18n/errorMessages';
import { formatDateTime } from '../i18n/formatters';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface Props {
  /** The fields of a React Query result that these components read. */
  query: { error: Error | null; dataUpdatedAt: number; refetch(): unknown };
}

/** Stands in for a query without data: loading, never downloaded, or failed. */
export function QueryPlaceholder({ query }: Props): ReactElement {
  const { t } = useTranslation();
  if (!query.error) {
    return <Skeleton />;
  }
  const state =
    query.error instanceof UnreachableError
      ? {
          icon: CloudOff,
          title: t('common.query.notDownloadedTitle'),
          message: t('common.query.notDownloadedMessage'),
        }
      : {
          icon: CircleAlert,
          title: t('common.query.failedTitle'),
          message: describeError(query.error),
        };
  return (
    <EmptyState {...state}>
      <Button
        label={t('common.retry')}
        variant="secondary"
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}

/** Gives the age of data that could not be refreshed; otherwise renders nothing. */
export function StaleDataBanner({ query }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error || query.dataUpdatedAt === 0) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      message={t('common.query.stale', {
        time: formatDateTime(query.dataUpdatedAt),
      })}
    />
  );
}
