import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { ChipGroup, type Option } from '../../components/Chip';
import { FieldError, FieldFrame } from '../../components/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryState';
import { Sheet } from '../../components/Sheet';
import { showToast } from '../../components/toast';
import { Typography } from '../../components/Typography';
import { listScheduledStaffIds } from '../../domain/schedule/roster';
import { isVisitOpen, toBatchItem } from '../../domain/schedule/visit';
import { describeError } from '../../i18n/errorMessages';
import { formatShortDate, joinParts } from '../../i18n/formatters';
import { useIsServerReachable } from '../../queries/outbox';
import { useProfile } from '../../queries/session';
import { useStaffList, useStaffName } from '../../queries/staff';
import { useBatchUpdateVisits, useVisits } from '../../queries/visits';
import { spacing } from '../../theme';
import { useClashCheck } from './useClashCheck';
import { describeClash, formatVisitTimes } from './visitText';

/** Lists `visits`, of which there is at least one, with the clashes that they would have. */
function ReassignedVisits({ visits }: { visits: Visit[] }): ReactElement {
  const { clashes } = useClashCheck(visits);
  return (
    <RowsCard>
      {visits.map(visit => {
        const clash = clashes.find(({ slot }) => slot.id === visit.id);
        return (
          <View key={visit.id}>
            <ListRow
              title={visit.patientName}
              trailing={
                <Typography variant="caption" color="textMuted">
                  {formatVisitTimes(visit)}
                </Typography>
              }
            />
            {clash && (
              <View style={styles.clash}>
                <Banner message={describeClash(clash)} />
              </View>
            )}
          </View>
        );
      })}
    </RowsCard>
  );
}

interface Props {
  date: string;
  onClose(): void;
}

/** Hands all of one person's open visits on `date` to a colleague. */
export function ReassignDaySheet({ date, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: staff = [] } = useStaffList();
  const getStaffName = useStaffName();
  const isReachable = useIsServerReachable();
  const visitsQuery = useVisits({ from: date, to: date });
  const batchUpdate = useBatchUpdateVisits();
  const [selectedSourceId, setSourceId] = useState<string>();
  const [selectedTargetId, setTargetId] = useState<string>();

  const openVisits = (visitsQuery.data ?? []).filter(isVisitOpen);
  const sourceIds = listScheduledStaffIds(profile.id, staff, openVisits).filter(
    id => openVisits.some(visit => visit.staffId === id),
  );
  const sourceId = selectedSourceId ?? sourceIds[0];
  const targetIds = staff
    .filter(({ id, active }) => active && id !== sourceId)
    .map(({ id }) => id);
  const targetId = targetIds.find(id => id === selectedTargetId);
  const visits = openVisits
    .filter(visit => visit.staffId === sourceId)
    .map(visit => ({ ...visit, staffId: targetId ?? visit.staffId }));
  const toOption = (id: string): Option<string> => ({
    value: id,
    label: getStaffName(id),
  });

  /** Also fixes a default source, so that a live update cannot replace it with another person. */
  function selectTarget(id: string): void {
    setSourceId(sourceId);
    setTargetId(id);
  }

  function reassignVisits(name: string): void {
    batchUpdate.mutate(visits.map(toBatchItem), {
      onSuccess({ length }) {
        onClose();
        showToast(t('schedule.reassign.done', { name, value: length }));
      },
    });
  }

  function renderContent(): ReactElement {
    if (!isReachable) {
      return <Banner tone="neutral" message={t('schedule.onlineOnly')} />;
    }
    if (visitsQuery.isPartial) {
      return <QueryPlaceholder query={visitsQuery} />;
    }
    if (!sourceId || sourceIds.length === 0) {
      return <Banner tone="neutral" message={t('schedule.reassign.empty')} />;
    }
    return (
      <>
        <FieldFrame label={t('schedule.reassign.from')}>
          <ChipGroup<string>
            label={t('schedule.reassign.from')}
            options={sourceIds.map(toOption)}
            value={sourceId}
            onChange={setSourceId}
          />
        </FieldFrame>
        <FieldFrame
          label={t('schedule.reassign.to')}
          hint={t(
            targetIds.length === 0
              ? 'schedule.reassign.noColleague'
              : 'schedule.reassign.note',
          )}
        >
          <ChipGroup<string>
            label={t('schedule.reassign.to')}
            options={targetIds.map(toOption)}
            value={targetId}
            onChange={selectTarget}
          />
        </FieldFrame>
        {visits.length > 0 ? (
          <ReassignedVisits visits={visits} />
        ) : (
          <Banner
            message={t('schedule.reassign.noVisitsLeft', {
              name: getStaffName(sourceId),
            })}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      title={joinParts(t('schedule.reassign.title'), formatShortDate(date))}
      onClose={onClose}
      footer={
        <>
          {batchUpdate.error && (
            <FieldError message={describeError(batchUpdate.error)} />
          )}
          {isReachable && targetId && visits.length > 0 ? (
            <Button
              label={t('schedule.reassign.confirm', { value: visits.length })}
              loading={batchUpdate.isPending}
              onPress={() => reassignVisits(getStaffName(targetId))}
            />
          ) : (
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={onClose}
            />
          )}
        </>
      }
    >
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({ clash: { paddingBottom: spacing.md } });
