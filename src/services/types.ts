import type { ComponentType, Ref } from 'react';

export type Unsubscribe = () => void;

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

/** Unencrypted persistent storage. Each method rejects when the operation fails. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Device-only secrets without biometric access control. On iOS they outlive a reinstall. */
export interface Keychain {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export type UnlockResult = 'unlocked' | 'refused' | 'unavailable';

/** A keychain item that only the phone's biometrics or passcode can read. */
export interface DeviceLock {
  /** Creates the item. On a phone without a passcode it does nothing, and `unlock` is `unavailable`. */
  enroll(): Promise<void>;
  unlock(promptTitle: string): Promise<UnlockResult>;
}

/** The operating system's opinion of connectivity: a hint to retry, never a reason to withhold a request. */
export interface NetworkStatus {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

/** `inactive` covers the app switcher and system prompts. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary, downsized JPEG. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onError(error: Error): void;
}

export interface Camera {
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the rear camera's preview. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface PhotoLibrary {
  /** Resolves to the URIs of temporary, downsized JPEGs; empty when the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
}

/** Private files, excluded from backups. Paths are relative, since the app's container can move. */
export interface PhotoFiles {
  /** Moves a JPEG from the camera or the library out of temporary storage, to `path`. */
  importPhoto(sourceUri: string, path: string): Promise<void>;
  getDisplayUri(path: string): Promise<string>;
  /** Resolves to the value for `FormData.append`. Rejects when the file is missing. */
  createUploadPart(path: string): Promise<Blob>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64Content: string;
}

export interface Sharing {
  /** Opens the share sheet. Resolves when it closes, also when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy that `shareFile` left for the receiving app to read. */
  deleteSharedFiles(): Promise<void>;
}

export interface Device {
  /** Shown in the list of signed-in devices. */
  name: string;
  /** The phone's locale, such as `ja-JP`. */
  locale: string;
  openSystemSettings(): Promise<void>;
  dialPhoneNumber(phoneNumber: string): Promise<void>;
}

/** Everything that the app takes from the phone. The entry point supplies it. */
export interface Services {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  clock: Clock;
  storage: KeyValueStorage;
  keychain: Keychain;
  deviceLock: DeviceLock;
  network: NetworkStatus;
  lifecycle: Lifecycle;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  photoFiles: PhotoFiles;
  sharing: Sharing;
  device: Device;
}
