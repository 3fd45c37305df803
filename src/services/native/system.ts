import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device, Lifecycle, NetworkStatus } from '../types';

// NetInfo would otherwise poll a third-party URL; the app's own requests show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkStatus = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(
        state === 'active' || state === 'background' ? state : 'inactive',
      ),
    );
    return () => subscription.remove();
  },
};

export const device: Device = {
  name: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  locale: getLocales()[0]?.languageTag ?? 'ja-JP',
  openSystemSettings: () => Linking.openSettings(),
  dialPhoneNumber: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),
};
