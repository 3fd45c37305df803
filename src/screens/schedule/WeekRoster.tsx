import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Visit } from '../../api/schema.generated';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { createInstant, listWeekDates } from '../../domain/calendar';
import { findClashingIds } from '../../domain/schedule/clashes';
import {
  countActiveVisits,
  listVisitsOnDate,
  WORKDAY_START_MINUTE,
} from '../../domain/schedule/visit';
import { useToday } from '../../hooks/useNow';
import { formatShortDate, joinParts } from '../../i18n/formatters';
import { useStaffName } from '../../queries/staff';
import { colors, sizes, spacing } from '../../theme';
import { VisitTile } from './VisitTile';

/** Three staff members' headers and rows fill the first screen. */
const INITIAL_CELL_COUNT = 9;

interface StaffWeek {
  staffId: string;
  days: { date: string; visits: Visit[] }[];
  clashingIds: Set<string>;
}

function StaffHeading({ week }: { week: StaffWeek }): ReactElement {
  const { t } = useTranslation();
  const getStaffName = useStaffName();
  const visitCount = countActiveVisits(week.days.flatMap(day => day.visits));
  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="label" style={styles.name}>
        {getStaffName(week.staffId)}
      </Typography>
      <Typography variant="caption" color="textMuted">
        {t('schedule.visitCount', { value: visitCount })}
      </Typography>
    </View>
  );
}

function StaffWeekRow({ week }: { week: StaffWeek }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getStaffName = useStaffName();
  const today = useToday();
  const { staffId, days, clashingIds } = week;
  return (
    <View style={styles.row}>
      {days.map(({ date, visits }) => (
        <View key={date} style={[styles.day, date === today && styles.today]}>
          {visits.map(visit => (
            <VisitTile
              key={visit.id}
              visit={visit}
              variant="roster"
              hasClash={clashingIds.has(visit.id)}
            />
          ))}
          <Touchable
            aria-label={joinParts(
              getStaffName(staffId),
              formatShortDate(date),
              t('schedule.emptySlot'),
            )}
            onPress={() =>
              navigation.navigate('VisitForm', {
                staffId,
                start: createInstant(date, WORKDAY_START_MINUTE),
              })
            }
            style={styles.emptySlot}
          />
        </View>
      ))}
    </View>
  );
}

interface Props {
  /** Any date of the week. */
  date: string;
  staffIds: string[];
  visits: Visit[];
}

/** The week of all staff: a row per person, with each date's visits stacked in order of start. */
export function WeekRoster({ date, staffIds, visits }: Props): ReactElement {
  const sections = useMemo(
    () =>
      staffIds.map(staffId => {
        const staffVisits = visits.filter(visit => visit.staffId === staffId);
        const week: StaffWeek = {
          staffId,
          days: listWeekDates(date).map(weekDate => ({
            date: weekDate,
            visits: listVisitsOnDate(staffVisits, weekDate),
          })),
          clashingIds: findClashingIds(staffVisits),
        };
        return { key: staffId, week, data: [week] };
      }),
    [date, staffIds, visits],
  );
  return (
    <SectionList
      testID="week-roster"
      sections={sections}
      keyExtractor={week => week.staffId}
      renderSectionHeader={({ section }) => (
        <StaffHeading week={section.week} />
      )}
      renderItem={({ item }) => <StaffWeekRow week={item} />}
      stickySectionHeadersEnabled
      initialNumToRender={INITIAL_CELL_COUNT}
      maxToRenderPerBatch={3}
      windowSize={5}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { backgroundColor: colors.surface },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  name: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  day: {
    flex: 1,
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
  },
  today: { backgroundColor: colors.field },
  emptySlot: { flexGrow: 1, minHeight: sizes.touchTarget },
});
