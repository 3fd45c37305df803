import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { WrapRow } from '../../components/Chip';
import { FieldError } from '../../components/FieldFrame';
import { ErrorAnchor } from '../../components/form/FormBody';
import { TimeSheet } from '../../components/TimeSheet';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import {
  countMinutesBetween,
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
} from '../../domain/visitTimes';
import { useNow } from '../../hooks/useNow';
import { describeFieldError } from '../../i18n/errorMessages';
import { formatMinutes, formatTime, joinParts } from '../../i18n/formatters';
import { colors, sizes, spacing } from '../../theme';
import { formatEnd } from './describeContent';
import { useContentField } from './useContentField';

interface TimeButtonProps {
  label: string;
  text: string;
  /** Where the sheet opens. */
  instant: string;
  onSelect(minuteOfDay: number): void;
}

function TimeButton({
  label,
  text,
  instant,
  onSelect,
}: TimeButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={joinParts(label, text)}
        onPress={() => setIsOpen(true)}
        style={styles.timeButton}
      >
        <Typography variant="heading" style={styles.time}>
          {text}
        </Typography>
      </Touchable>
      {isOpen && (
        <TimeSheet
          title={label}
          initialMinuteOfDay={getTokyoMinuteOfDay(instant)}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface Props {
  visit: Visit;
  /** A submitted record's visit is over, so it gets no "now" buttons. */
  isSubmitted: boolean;
}

export function TimesCard({ visit, isSubmitted }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const start = useContentField('startedAt');
  const end = useContentField('endedAt');
  const startedAt = start.value;
  const resolvedEnd = resolveEnd(
    { startedAt, endedAt: end.value },
    visit.durationMin,
    now,
  );
  const isOpenEnded =
    end.value === null && resolvedEnd === getCurrentEnd(startedAt, now);
  const showsStartNow = !isOpenEnded && canStartNow(visit, now);
  const duration = formatMinutes(countMinutesBetween(startedAt, resolvedEnd));
  const errorCode = start.errorCode ?? end.errorCode;

  function startVisitNow(): void {
    start.setValue(floorToMinute(now));
    end.setValue(null);
  }

  return (
    <ErrorAnchor invalid={Boolean(errorCode)}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <View>
            <WrapRow>
              <TimeButton
                label={t('editor.times.start')}
                text={formatTime(startedAt)}
                instant={startedAt}
                onSelect={minute =>
                  start.setValue(getStartAt(startedAt, minute))
                }
              />
              <Typography aria-hidden variant="heading">
                {t('common.calendar.range', { start: '', end: '' }).trim()}
              </Typography>
              <TimeButton
                label={t('editor.times.end')}
                text={formatEnd(startedAt, isOpenEnded ? null : resolvedEnd)}
                instant={resolvedEnd}
                onSelect={minute => end.setValue(getEndAt(startedAt, minute))}
              />
            </WrapRow>
            {!errorCode && (
              <Typography
                variant="caption"
                color="textMuted"
                style={styles.caption}
              >
                {t(
                  isOpenEnded
                    ? 'editor.times.endsAtSubmit'
                    : 'editor.times.duration',
                  { duration },
                )}
              </Typography>
            )}
          </View>
          {!isSubmitted && (
            <WrapRow>
              {showsStartNow && (
                <Button
                  compact
                  variant="secondary"
                  label={t('editor.times.startNowShort')}
                  onPress={startVisitNow}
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
                  onPress={() => end.setValue(getCurrentEnd(startedAt, now))}
                />
              )}
            </WrapRow>
          )}
        </View>
        {errorCode && <FieldError message={describeFieldError(errorCode)} />}
      </Card>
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
  timeButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { borderBottomWidth: 1, borderBottomColor: colors.borderStrong },
  caption: { marginTop: -spacing.xs, pointerEvents: 'none' },
});
