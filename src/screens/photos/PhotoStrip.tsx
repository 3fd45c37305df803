import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '../../sync/drafts/draft';
import { spacing } from '../../theme';
import { FailedUploadBanner } from './FailedUploadBanner';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: DraftPhoto[];
  /** Lets the viewer caption and remove photos. */
  onChange?(photos: DraftPhoto[]): void;
  /** Tiles that follow the photos. */
  children?: ReactNode;
}

/** Thumbnails with their upload states. A tap opens the viewer. */
export function PhotoStrip({
  photos,
  onChange,
  children,
}: Props): ReactElement {
  const [openId, setOpenId] = useState<string>();
  const openPhoto = photos.find(({ id }) => id === openId);
  return (
    <>
      <View style={styles.strip}>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            number={index + 1}
            onPress={() => setOpenId(photo.id)}
          />
        ))}
        {children}
      </View>
      {photos.map((photo, index) => (
        <FailedUploadBanner key={photo.id} photo={photo} number={index + 1} />
      ))}
      {openPhoto && (
        <PhotoViewer
          photos={photos}
          photo={openPhoto}
          onSelect={setOpenId}
          onChange={onChange}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
});
