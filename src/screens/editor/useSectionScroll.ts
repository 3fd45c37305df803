import { useCallback, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

export const SECTION_NAMES = ['vitals', 'notes', 'photos', 'billing'] as const;

export type SectionName = (typeof SECTION_NAMES)[number];

/** Scroll offsets are fractional, so two within this distance count as equal. */
const OFFSET_TOLERANCE = 2;

interface SectionScroll {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  activeName: SectionName;
  jumpToSection(name: SectionName): void;
  setSectionHeight(name: SectionName, height: number): void;
  trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

function getSectionOffset(
  heights: Map<SectionName, number>,
  name: SectionName,
): number {
  return SECTION_NAMES.slice(0, SECTION_NAMES.indexOf(name)).reduce(
    (offset, above) => offset + (heights.get(above) ?? 0) + spacing.md,
    0,
  );
}

/** Links the header's segments to the page's sections, in both directions. */
export function useSectionScroll(): SectionScroll {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const requestedName = useRef<SectionName>('vitals');
  /** How close the page has come to the requested section's offset since the jump. */
  const minDistance = useRef(0);
  const [heights] = useState(() => new Map<SectionName, number>());
  const [activeName, setActiveName] = useState<SectionName>('vitals');

  const jumpToSection = useCallback(
    (name: SectionName) => {
      requestedName.current = name;
      minDistance.current = Infinity;
      setActiveName(name);
      scrollRef.current?.scrollTo({ y: getSectionOffset(heights, name) });
    },
    [heights],
  );

  function trackScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const readingMargin = layoutMeasurement.height / 6;
    const distance = Math.abs(
      getSectionOffset(heights, requestedName.current) - contentOffset.y,
    );
    minDistance.current = Math.min(minDistance.current, distance);
    // A section that grows moves the page's end, so the requested one stays active until the user scrolls away.
    if (
      activeName === requestedName.current &&
      distance - minDistance.current < readingMargin
    ) {
      return;
    }
    const maxOffset = contentSize.height - layoutMeasurement.height;
    // The last sections cannot reach the top, so several can share the page's end.
    const isAtSection = (name: SectionName): boolean =>
      Math.abs(
        Math.min(getSectionOffset(heights, name), maxOffset) - contentOffset.y,
      ) < OFFSET_TOLERANCE;
    const readingLine = contentOffset.y + readingMargin;
    const sectionsAbove = SECTION_NAMES.filter(
      name => getSectionOffset(heights, name) <= readingLine,
    );
    setActiveName(
      [requestedName.current, 'billing' as const].find(isAtSection) ??
        sectionsAbove.pop() ??
        'vitals',
    );
  }

  return {
    scrollRef,
    activeName,
    jumpToSection,
    setSectionHeight: (name, height) => heights.set(name, height),
    trackScroll,
  };
}
