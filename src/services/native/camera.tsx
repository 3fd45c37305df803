import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, ViewfinderProps } from '../types';
import { saveDownsizedJpeg } from './jpeg';
import { lifecycle } from './system';

function Viewfinder({ ref, onError }: ViewfinderProps): ReactElement {
  const photoOutput = usePhotoOutput();
  const [isActive, setIsActive] = useState(true);
  useEffect(
    () => lifecycle.subscribe(state => setIsActive(state === 'active')),
    [],
  );

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      // `toImageAsync` applies the orientation; loading a captured file on Android would ignore it.
      const photo = await photoOutput.capturePhoto({}, {});
      try {
        return await saveDownsizedJpeg(await photo.toImageAsync());
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <CameraView
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  async requestPermission() {
    return (
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      VisionCamera.requestCameraPermission()
    );
  },
  Viewfinder,
};
