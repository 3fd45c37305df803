import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import {
  createInstant,
  getTokyoDate,
  getTokyoMinuteOfDay,
  MINUTES_PER_DAY,
} from '../../../domain/calendar';
import type { VisitBlock } from '../../../domain/schedule/dayLayout';
import { SLOT_INTERVAL_MIN } from '../../../domain/schedule/visit';
import { useNow } from '../../../hooks/useNow';
import { colors, radii, spacing } from '../../../theme';
import type { TimelineColumn, TimelineScale } from './layout';

/** Keeps the start of a scroll from highlighting a slot. */
const PRESS_DELAY_MS = 80;

interface PartProps {
  column: TimelineColumn;
  scale: TimelineScale;
}

/** Opens the visit form for the pressed time. Screen readers use the header's add button. */
function EmptySlots({ column, scale }: PartProps): ReactElement {
  const navigation = useNavigation();
  const slotIndexRef = useRef(0);
  const [highlightedIndex, setHighlightedIndex] = useState<number>();
  const slotHeight = SLOT_INTERVAL_MIN * scale.minuteHeight;

  function selectSlot({ nativeEvent }: GestureResponderEvent): void {
    slotIndexRef.current = Math.floor(nativeEvent.locationY / slotHeight);
    setHighlightedIndex(slotIndexRef.current);
  }

  return (
    <Pressable
      testID="empty-slots"
      accessible={false}
      tabIndex={-1}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={selectSlot}
      onPressOut={() => setHighlightedIndex(undefined)}
      onPress={() =>
        navigation.navigate('VisitForm', {
          staffId: column.staffId,
          start: createInstant(
            column.date,
            slotIndexRef.current * SLOT_INTERVAL_MIN,
          ),
        })
      }
      style={StyleSheet.absoluteFill}
    >
      {highlightedIndex !== undefined && (
        <View
          style={[
            styles.highlight,
            { top: highlightedIndex * slotHeight, height: slotHeight },
          ]}
        />
      )}
    </Pressable>
  );
}

function CurrentTimeLine({ column, scale }: PartProps): ReactElement | null {
  const nowMs = useNow();
  if (getTokyoDate(nowMs) !== column.date) {
    return null;
  }
  const top = getTokyoMinuteOfDay(nowMs) * scale.minuteHeight;
  return <View testID="current-time" style={[styles.currentTime, { top }]} />;
}

interface ColumnViewProps extends PartProps {
  renderBlock(block: VisitBlock): ReactNode;
}

export function ColumnView({
  column,
  scale,
  renderBlock,
}: ColumnViewProps): ReactElement {
  const { minuteHeight, columnWidth } = scale;
  return (
    <View
      style={{ width: columnWidth, height: MINUTES_PER_DAY * minuteHeight }}
    >
      <EmptySlots column={column} scale={scale} />
      <View style={styles.edge} />
      {column.blocks.map(block => (
        <View
          key={block.visit.id}
          style={[
            styles.block,
            {
              top: block.startMinute * minuteHeight,
              height: (block.endMinute - block.startMinute) * minuteHeight,
              left: (block.laneIndex * columnWidth) / block.laneCount,
              width: columnWidth / block.laneCount,
            },
          ]}
        >
          {renderBlock(block)}
        </View>
      ))}
      <CurrentTimeLine column={column} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    ...StyleSheet.absoluteFill,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.border,
    pointerEvents: 'none',
  },
  block: {
    position: 'absolute',
    paddingTop: spacing.xxs,
    paddingLeft: spacing.xxs,
    paddingRight: 1,
  },
  highlight: {
    borderRadius: radii.badge,
    backgroundColor: colors.primaryTint,
    pointerEvents: 'none',
  },
  currentTime: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: spacing.xxs,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
