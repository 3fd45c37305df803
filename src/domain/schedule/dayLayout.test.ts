import * as fc from 'fast-check';
import { addDays } from '../calendar';
import { getOpeningMinute, layOutDay, type VisitBlock } from './dayLayout';
import {
  createVisit,
  parseTime,
  PROPERTY_OPTIONS,
  TEST_DATE,
  visitListArbitrary,
} from './testSupport/visits';

function layOutTimes(...times: string[]): VisitBlock[] {
  const visits = times.map(time =>
    createVisit({ id: time, start: parseTime(time) }),
  );
  return layOutDay(visits, TEST_DATE);
}

function listOverlappingBlocks(block: VisitBlock, blocks: VisitBlock[]) {
  return blocks.filter(
    other =>
      other !== block &&
      other.startMinute < block.endMinute &&
      block.startMinute < other.endMinute,
  );
}

function checkLayouts(check: (blocks: VisitBlock[]) => void): void {
  fc.assert(
    fc.property(visitListArbitrary, visits =>
      check(layOutDay(visits, TEST_DATE)),
    ),
    PROPERTY_OPTIONS,
  );
}

test('layOutDay gives back-to-back visits the full width', () => {
  const actual = layOutTimes('9:00', '10:00');

  expect(actual).toMatchObject([{ laneCount: 1 }, { laneCount: 1 }]);
});

test('layOutDay reuses a lane once it is free', () => {
  const actual = layOutTimes('9:00', '9:30', '10:00');

  expect(actual).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 2 },
  ]);
});

test('layOutDay continues a visit that crosses midnight on the next date', () => {
  const visit = createVisit({ start: parseTime('23:30'), durationMin: 70 });

  const actual = layOutDay([visit], addDays(TEST_DATE, 1));

  expect(actual).toMatchObject([
    { startMinute: 0, endMinute: 40, isContinuation: true },
  ]);
});

test('layOutDay never draws one block over another', () => {
  checkLayouts(blocks => {
    for (const block of blocks) {
      expect(block.laneIndex).toBeLessThan(block.laneCount);
      for (const other of listOverlappingBlocks(block, blocks)) {
        expect(other.laneCount).toBe(block.laneCount);
        expect(other.laneIndex).not.toBe(block.laneIndex);
      }
    }
  });
});

test('layOutDay uses no more lanes than there are simultaneous visits', () => {
  checkLayouts(blocks => {
    const simultaneousCounts = blocks.map(
      ({ startMinute }) =>
        blocks.filter(
          other =>
            other.startMinute <= startMinute && startMinute < other.endMinute,
        ).length,
    );

    const actual = Math.max(0, ...blocks.map(block => block.laneCount));

    expect(actual).toBe(Math.max(0, ...simultaneousCounts));
  });
});

test('layOutDay draws every minute of every visit exactly once', () => {
  fc.assert(
    fc.property(visitListArbitrary, visits => {
      const blocks = [-1, 0, 1].flatMap(dayOffset =>
        layOutDay(visits, addDays(TEST_DATE, dayOffset)),
      );

      const actual = visits.map(visit =>
        blocks
          .filter(block => block.visit === visit)
          .reduce((sum, block) => sum + block.endMinute - block.startMinute, 0),
      );

      expect(actual).toEqual(visits.map(visit => visit.durationMin));
    }),
    PROPERTY_OPTIONS,
  );
});

test('layOutDay does not depend on the order of visits', () => {
  fc.assert(
    fc.property(visitListArbitrary, visits => {
      const expected = layOutDay(visits, TEST_DATE);

      expect(layOutDay([...visits].reverse(), TEST_DATE)).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  { times: [], expected: 9 * 60 },
  { times: ['13:00'], expected: 9 * 60 },
  { times: ['7:30', '13:00'], expected: 7 * 60 + 30 },
  { times: ['2:00'], expected: 9 * 60 },
])(
  'getOpeningMinute returns $expected for visits at $times',
  ({ times, expected }) => {
    expect(getOpeningMinute(layOutTimes(...times))).toBe(expected);
  },
);
