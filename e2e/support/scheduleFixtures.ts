import { test as base, type Device } from './fixtures';
import { getTab } from './locators';
import { parseTime } from './scheduleData';
import { startClockAt } from './time';

interface Fixtures {
  /** Opens the nurse's Schedule tab at 8:00 on `SCHEDULE_DATE`, and waits for its visits. */
  openSchedule(): Promise<Device>;
}

export const test = base.extend<Fixtures>({
  openSchedule: ({ station, openDevice }, provide) =>
    provide(async () => {
      const device = await openDevice(
        station.nurse,
        startClockAt(parseTime('8:00')),
      );
      await getTab(device.page, '予定').click();
      await device.page.getByTestId('timeline').waitFor();
      return device;
    }),
});
