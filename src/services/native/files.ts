import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { PhotoFiles, Sharing } from '../types';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

function getPhotoUri(path: string): string {
  return `file://${PHOTO_DIRECTORY}/${path}`;
}

export const photoFiles: PhotoFiles = {
  async importPhoto(sourceUri, path) {
    const destination = `${PHOTO_DIRECTORY}/${path}`;
    await mkdir(destination.slice(0, destination.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await moveFile(sourceUri, destination);
  },
  getDisplayUri: async path => getPhotoUri(path),
  async createUploadPart(path) {
    if (!(await exists(`${PHOTO_DIRECTORY}/${path}`))) {
      throw new Error(`photo file not found: path=${path}`);
    }
    // React Native's FormData takes this descriptor in place of a Blob and streams the file.
    const part = {
      uri: getPhotoUri(path),
      name: 'photo.jpg',
      type: 'image/jpeg',
    };
    return part as unknown as Blob;
  },
  deletePath: path => deleteIfPresent(`${PHOTO_DIRECTORY}/${path}`),
};

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, base64Content }) {
    // Android resolves before the receiving app has read the file, so it stays until the next export.
    await deleteIfPresent(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await writeFile(path, base64Content, 'base64');
    await Share.open({
      url: encodeURI(`file://${path}`),
      type: mimeType,
      failOnCancel: false,
    });
  },
  deleteSharedFiles: () => deleteIfPresent(EXPORT_DIRECTORY),
};
