import type { ComponentType } from 'react';

import type { PushToken } from '../api/generated';
import type { SocketClient } from '../api/socketClient';
import type { MapViewProps } from './map';

/** One interface per device capability. An entry point passes the implementations to `App`. */

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface HttpService {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface NetworkService {
  /** Returns the function that removes `listener`. */
  addListener: (listener: (isConnected: boolean) => void) => () => void;
}

export type PermissionName = 'location' | 'notifications';

/** Android reports `undetermined` from a check even after the user has refused. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<'granted' | 'denied'>;
  openSettings: (name: PermissionName) => Promise<void>;
}

export interface DevicePosition extends Coordinates {
  isApproximate: boolean;
}

export interface LocationService {
  /** Resolves to null when location services are off or no fix arrives in time. */
  getPosition: () => Promise<DevicePosition | null>;
}

export interface LinkingService {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url: string) => Promise<unknown>;
}

export interface SharingService {
  shareText: (text: string) => Promise<unknown>;
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
}

export interface GoogleSignInService {
  /** Resolves to null if the user cancels. */
  requestIdToken: () => Promise<string | null>;
}

export interface CrashReporter {
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Does nothing unless reporting is enabled. */
  recordError: (error: Error) => Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
  instrumentCode: string;
}

export interface PushListeners {
  /** A push arrived in the foreground, where the system shows no banner. */
  onReceive: (message: PushMessage) => void;
  /** The user tapped a notification, possibly the one that started the app. */
  onOpen: (message: PushMessage) => void;
}

export interface PushService {
  /** Android shows the permission dialog only once a channel exists. */
  createChannel: (name: string) => Promise<unknown>;
  /** Rejects in a build without push credentials. */
  getToken: () => Promise<PushToken>;
  /** Returns the function that removes the listeners. */
  addListeners: (listeners: PushListeners) => () => void;
}

export interface PickedPhoto {
  uri: string;
  file: Blob;
}

export interface PhotoPickerService {
  /** Resolves to an empty list if the user cancels. */
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
}

export interface Services {
  http: HttpService;
  socket: SocketClient;
  network: NetworkService;
  permissions: PermissionService;
  location: LocationService;
  linking: LinkingService;
  sharing: SharingService;
  push: PushService;
  photoPicker: PhotoPickerService;
  secureStorage: KeyValueStorage;
  /** Null in a build without the Firebase files. */
  crashReporter: CrashReporter | null;
  /** Null unless the build has the client ids of this platform. */
  googleSignIn: GoogleSignInService | null;
  /** Null in an Android build without a Google Maps API key. */
  MapView: ComponentType<MapViewProps> | null;
}
