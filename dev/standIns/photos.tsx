import * as database from 'idb-keyval';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getDownsizedDimensions } from '../../src/domain/photoSize';
import type {
  Camera,
  PhotoFiles,
  PhotoLibrary,
  ViewfinderProps,
} from '../../src/services/types';
import { controls } from './controls';

const store = database.createStore('photoFiles', 'values');

function createCanvas(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  return canvas.getContext('2d')!;
}

/** Draws a patch of reddened skin beside a ruler. */
function drawSampleImage(): string {
  const context = createCanvas(900, 1200);
  const gradient = context.createRadialGradient(450, 560, 20, 450, 560, 330);
  gradient.addColorStop(0, '#C9705F');
  gradient.addColorStop(0.5, '#DDA48F');
  gradient.addColorStop(1, '#E4C4AE');
  context.fillStyle = gradient;
  context.fillRect(0, 0, 900, 1200);
  context.fillStyle = '#FFFFFF';
  context.fillRect(150, 860, 600, 90);
  context.fillStyle = '#333333';
  for (let index = 0; index <= 28; index++) {
    context.fillRect(168 + index * 20, 860, 3, index % 4 === 0 ? 50 : 25);
  }
  return context.canvas.toDataURL('image/jpeg');
}

function Viewfinder({ ref }: ViewfinderProps): ReactElement {
  const [uri] = useState(drawSampleImage);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => uri }));
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

export const camera: Camera = {
  requestPermission: async () => controls.isCameraPermitted,
  Viewfinder,
};

export const photoLibrary: PhotoLibrary = {
  pickImages: maxCount =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: true,
      });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])]
            .slice(0, maxCount)
            .map(file => URL.createObjectURL(file)),
        );
      input.click();
    }),
};

async function readPhoto(path: string): Promise<Blob> {
  const photo = await database.get<Blob>(path, store);
  if (!photo) {
    throw new Error(`photo file not found: path=${path}`);
  }
  return photo;
}

export const photoFiles: PhotoFiles = {
  async importPhoto(sourceUri, path) {
    const bitmap = await createImageBitmap(
      await (await fetch(sourceUri)).blob(),
    );
    const { width, height } = getDownsizedDimensions(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    await database.set(
      path,
      await canvas.convertToBlob({ type: 'image/jpeg' }),
      store,
    );
  },
  getDisplayUri: async path => URL.createObjectURL(await readPhoto(path)),
  createUploadPart: readPhoto,
  async deletePath(path) {
    const paths = await database.keys<string>(store);
    await database.delMany(
      paths.filter(storedPath => `${storedPath}/`.startsWith(`${path}/`)),
      store,
    );
  },
};
