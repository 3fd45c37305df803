import { act, renderHook } from '@testing-library/react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSectionScroll } from './useSectionScroll';

const VIEWPORT_HEIGHT = 650;

/** Jumps to billing, whose top is below the last reachable offset. */
async function jumpToBilling() {
  const { result } = await renderHook(useSectionScroll);
  result.current.setSectionHeight('vitals', 550);
  result.current.setSectionHeight('notes', 550);
  result.current.setSectionHeight('photos', 130);
  await act(() => result.current.jumpToSection('billing'));
  return {
    getActiveName: () => result.current.activeName,
    scrollTo: (y: number, maxOffset: number) =>
      act(() =>
        result.current.trackScroll({
          nativeEvent: {
            contentOffset: { y },
            contentSize: { height: maxOffset + VIEWPORT_HEIGHT },
            layoutMeasurement: { height: VIEWPORT_HEIGHT },
          },
        } as NativeSyntheticEvent<NativeScrollEvent>),
      ),
  };
}

test('the requested section stays active when the page grows during the jump', async () => {
  const { getActiveName, scrollTo } = await jumpToBilling();
  await scrollTo(700, 776);

  await scrollTo(776, 850);

  expect(getActiveName()).toBe('billing');
});

test('the requested section stays active after a small scroll', async () => {
  const { getActiveName, scrollTo } = await jumpToBilling();
  await scrollTo(776, 776);

  await scrollTo(750, 776);

  expect(getActiveName()).toBe('billing');
});

test('scrolling away from the requested section activates the one in view', async () => {
  const { getActiveName, scrollTo } = await jumpToBilling();
  await scrollTo(776, 776);

  await scrollTo(600, 776);

  expect(getActiveName()).toBe('notes');
});
