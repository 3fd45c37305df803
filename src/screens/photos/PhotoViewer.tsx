import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import { describeError } from '../../i18n/errorMessages';
import { formatDateTime } from '../../i18n/formatters';
import { usePhotoUri, useUploadState } from '../../queries/photos';
import type { DraftPhoto } from '../../sync/drafts/draft';
import { colors, spacing } from '../../theme';
import { MediaOverlay } from './MediaOverlay';
import { PhotoEditButtons } from './PhotoEditButtons';
import { UploadStateBadge } from './UploadStateBadge';
import { ZoomableImage } from './ZoomableImage';

function FullImage({ photo }: { photo: DraftPhoto }): ReactElement {
  const { t } = useTranslation();
  const { uri, error, refetch } = usePhotoUri(photo, 'full');
  if (uri) {
    const label = photo.caption || t('editor.sections.photos');
    return <ZoomableImage uri={uri} label={label} />;
  }
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.onPrimary}
      />
    );
  }
  return (
    <View style={styles.failure}>
      <Typography variant="heading" color="onPrimary" centered>
        {t('editor.photos.unavailable')}
      </Typography>
      <Typography color="borderStrong" centered>
        {describeError(error)}
      </Typography>
      <Button variant="secondary" label={t('common.retry')} onPress={refetch} />
    </View>
  );
}

interface Props {
  photos: DraftPhoto[];
  /** The element of `photos` that is shown. */
  photo: DraftPhoto;
  onSelect(photoId: string | undefined): void;
  onChange?(photos: DraftPhoto[]): void;
  onClose(): void;
}

export function PhotoViewer({
  photos,
  photo,
  onSelect,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const state = useUploadState(photo);
  const index = photos.indexOf(photo);

  const pager = photos.length > 1 && (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('editor.photos.previous')}
        disabled={index === 0}
        onPress={() => onSelect(photos[index - 1]?.id)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('editor.photos.next')}
        disabled={index === photos.length - 1}
        onPress={() => onSelect(photos[index + 1]?.id)}
      />
    </>
  );
  const footer = (
    <>
      {photo.caption ? (
        <Typography color="onPrimary">{photo.caption}</Typography>
      ) : null}
      <View style={styles.details}>
        <Typography variant="caption" color="borderStrong">
          {formatDateTime(photo.takenAt)}
        </Typography>
        <UploadStateBadge state={state} />
      </View>
      {onChange && (
        <PhotoEditButtons
          key={photo.id}
          caption={photo.caption}
          onCaption={caption =>
            onChange(
              photos.map(other =>
                other === photo ? { ...photo, caption } : other,
              ),
            )
          }
          onRemove={() => onChange(photos.filter(other => other !== photo))}
        />
      )}
    </>
  );

  return (
    <MediaOverlay
      title={t('editor.photos.position', {
        number: index + 1,
        total: photos.length,
      })}
      trailing={pager}
      footer={footer}
      onClose={onClose}
    >
      <FullImage key={photo.id} photo={photo} />
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.md, padding: spacing.xxl },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
