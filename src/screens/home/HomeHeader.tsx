import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { DatePickerButton } from '../../components/DatePickerButton';
import { HeaderBar } from '../../components/ScreenHeader';
import { WeekStrip } from '../../components/WeekStrip';
import { useProfile } from '../../queries/session';
import { spacing } from '../../theme';
import { SyncBadge } from '../sync/SyncBadge';

/** Below this width, in points at the normal font size, the date needs the avatar's room. */
const MIN_WIDTH_WITH_AVATAR = 385;

interface Props {
  date: string;
  today: string;
  onSelectDate(date: string): void;
}

export function HomeHeader({ date, today, onSelectDate }: Props): ReactElement {
  const { displayName } = useProfile();
  const { width, fontScale } = useWindowDimensions();
  return (
    <HeaderBar>
      <View style={styles.row}>
        {width / fontScale >= MIN_WIDTH_WITH_AVATAR && (
          <Avatar name={displayName} />
        )}
        <DatePickerButton
          date={date}
          caption={displayName}
          onSelect={onSelectDate}
        />
        <SyncBadge />
      </View>
      <WeekStrip
        weekDate={date}
        selectedDate={date}
        today={today}
        onSelect={onSelectDate}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
