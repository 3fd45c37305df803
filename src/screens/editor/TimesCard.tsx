import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CalendarSheet } from '../../components/CalendarSheet';
import { Card } from '../../components/Card';
import { WrapRow } from '../../components/Chip';
import { FieldError } from '../../components/FieldFrame';
import { ErrorAnchor } from '../../components/form/FormBody';
import { TimeSheet } from '../../components/TimeSheet';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  countMinutesBetween,
  getTokyoDate,
  getTokyoMinuteOfDay,
} from '../../domain/calendar';
import {
  canEndNow,
  canStartNow,
  floorToMinute,
  getCurrentEnd,
  getEndAt,
  getStartAt,
  resolveEnd,
  shiftTimesToDate,
} from '../../domain/visitTimes';
import { useNow } from '../../hooks/useNow';
import { describeFieldError } from '../../i18n/errorMessages';
import {
  formatMinutes,
  formatShortDate,
  formatTime,
  joinParts,
} from '../../i18n/formatters';
import { colors, sizes, spacing } from '../../theme';
import { formatEnd } from './describeContent';
import { useRecordTimes } from './useRecordTimes';

interface ValueButtonProps {
  label: string;
  text: string;
  onPress(): void;
}

function ValueButton({ label, text, onPress }: ValueButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={joinParts(label, text)}
      onPress={() => onPress()}
      style={styles.valueButton}
    >
      <Typography variant="heading" style={styles.value}>
        {text}
      </Typography>
    </Touchable>
  );
}

interface Props {
  visit: Visit;
  /** The visit as of when the draft was opened. */
  initialVisit: Visit;
  /** A submitted record's visit is over, so it gets no "now" buttons. */
  isSubmitted: boolean;
}

export function TimesCard({
  visit,
  initialVisit,
  isSubmitted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { times, setTimes, errorCode } = useRecordTimes(visit, initialVisit);
  const [openSheet, setOpenSheet] = useState<'date' | 'start' | 'end'>();
  const { startedAt, endedAt } = times;
  const date = getTokyoDate(startedAt);
  const visitDate = getTokyoDate(visit.start);
  const resolvedEnd = resolveEnd(times, visit.durationMin, now);
  const isOpenEnded =
    endedAt === null && resolvedEnd === getCurrentEnd(startedAt, now);
  const showsStartNow = !isOpenEnded && canStartNow(visit, now);
  const duration = formatMinutes(countMinutesBetween(startedAt, resolvedEnd));
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <ErrorAnchor invalid={Boolean(errorCode)}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <ValueButton
            label={t('editor.times.date')}
            text={formatShortDate(date)}
            onPress={() => setOpenSheet('date')}
          />
          <WrapRow>
            <ValueButton
              label={t('editor.times.start')}
              text={formatTime(startedAt)}
              onPress={() => setOpenSheet('start')}
            />
            <Typography aria-hidden variant="heading">
              {t('common.calendar.range', { start: '', end: '' }).trim()}
            </Typography>
            <ValueButton
              label={t('editor.times.end')}
              text={formatEnd(startedAt, isOpenEnded ? null : resolvedEnd)}
              onPress={() => setOpenSheet('end')}
            />
          </WrapRow>
        </View>
        {date !== visitDate && (
          <Banner
            message={t('editor.times.otherDate', {
              date: formatShortDate(visitDate),
            })}
          />
        )}
        {errorCode && <FieldError message={describeFieldError(errorCode)} />}
        <View style={styles.row}>
          {!errorCode && (
            <Typography variant="caption" color="textMuted">
              {t(
                isOpenEnded
                  ? 'editor.times.endsAtSubmit'
                  : 'editor.times.duration',
                { duration },
              )}
            </Typography>
          )}
          {!isSubmitted && (
            <WrapRow>
              {showsStartNow && (
                <Button
                  compact
                  variant="secondary"
                  label={t('editor.times.startNowShort')}
                  onPress={() =>
                    setTimes({ startedAt: floorToMinute(now), endedAt: null })
                  }
                />
              )}
              {canEndNow(startedAt, now) && (
                <Button
                  compact
                  variant="secondary"
                  icon={showsStartNow ? undefined : Clock}
                  label={t(
                    showsStartNow
                      ? 'editor.times.endNowShort'
                      : 'editor.times.endNow',
                  )}
                  onPress={() =>
                    setTimes({ endedAt: getCurrentEnd(startedAt, now) })
                  }
                />
              )}
            </WrapRow>
          )}
        </View>
      </Card>
      {openSheet === 'date' && (
        <CalendarSheet
          title={t('editor.times.date')}
          selectedDate={date}
          onSelect={selected => setTimes(shiftTimesToDate(times, selected))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'start' && (
        <TimeSheet
          title={t('editor.times.start')}
          initialMinuteOfDay={getTokyoMinuteOfDay(startedAt)}
          onSelect={minute =>
            setTimes({ startedAt: getStartAt(startedAt, minute) })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'end' && (
        <TimeSheet
          title={t('editor.times.end')}
          initialMinuteOfDay={getTokyoMinuteOfDay(resolvedEnd)}
          onSelect={minute =>
            setTimes({ endedAt: getEndAt(startedAt, minute) })
          }
          onClose={closeSheet}
        />
      )}
    </ErrorAnchor>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  valueButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  value: { borderBottomWidth: 1, borderBottomColor: colors.borderStrong },
});
