import type {
  LifecycleState,
  SharedFile,
  UnlockResult,
} from '../../src/services/types';

/** What the stand-ins answer. The preview's panel and the end-to-end tests change it through `window.standIns`. */
export interface StandInControls {
  isCameraPermitted: boolean;
  unlockResult: UnlockResult;
  failsStorageReads: boolean;
  failsStorageWrites: boolean;
  readonly sharedFiles: SharedFile[];
  readonly dialedNumbers: string[];
  openedSettingsCount: number;
  readonly lifecycleListeners: Set<(state: LifecycleState) => void>;
  setLifecycle(state: LifecycleState): void;
}

declare global {
  interface Window {
    standIns: StandInControls;
    /** Set by a test before the page loads. */
    initialStandIns?: Partial<StandInControls>;
  }
}

export const controls: StandInControls = {
  isCameraPermitted: true,
  unlockResult: 'unlocked',
  failsStorageReads: false,
  failsStorageWrites: false,
  sharedFiles: [],
  dialedNumbers: [],
  openedSettingsCount: 0,
  lifecycleListeners: new Set(),
  setLifecycle(state) {
    this.lifecycleListeners.forEach(listener => listener(state));
  },
  ...window.initialStandIns,
};

window.standIns = controls;
