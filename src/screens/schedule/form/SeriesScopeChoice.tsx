import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Visit } from '../../../api/schema.generated';
import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/FieldFrame';
import { useIsServerReachable } from '../../../queries/outbox';
import type { SeriesScope } from './visitFormValues';

interface Props {
  /** Undefined while the series is not downloaded. */
  followingVisits: Visit[] | undefined;
  scope: SeriesScope;
  onChange(scope: SeriesScope): void;
}

/** "This visit" or "this and following". Renders nothing when no visit follows. */
export function SeriesScopeChoice({
  followingVisits,
  scope,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const isReachable = useIsServerReachable();
  if (followingVisits?.length === 0) {
    return null;
  }
  const scopes: SeriesScope[] = followingVisits
    ? ['single', 'following']
    : ['single'];
  const countHint =
    followingVisits && scope === 'following'
      ? t('schedule.series.followingHint', {
          value: followingVisits.length + 1,
        })
      : undefined;
  return (
    <FieldFrame
      label={t('schedule.form.scope')}
      hint={isReachable ? countHint : t('schedule.onlineOnly')}
    >
      <ChipGroup
        label={t('schedule.form.scope')}
        options={scopes.map(value => ({
          value,
          label: t(`schedule.series.${value}`),
        }))}
        value={scope}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
