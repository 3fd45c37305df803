import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { joinParts } from '../../i18n/formatters';
import { usePhotoUri, useUploadState } from '../../queries/photos';
import type { DraftPhoto } from '../../sync/drafts/draft';
import { colors, radii, spacing } from '../../theme';
import { UploadStateBadge } from './UploadStateBadge';

/** Four tiles fit across a phone of 390 points. */
export const TILE_SIZE = 81;

interface Props {
  photo: DraftPhoto;
  /** Counted from 1. */
  number: number;
  onPress(): void;
}

export function PhotoTile({ photo, number, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const state = useUploadState(photo);
  const { uri, error } = usePhotoUri(photo, 'thumbnail');
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={joinParts(
          t('editor.photos.name', { number }),
          photo.caption,
          t(`editor.photos.state.${state}`),
        )}
        onPress={() => onPress()}
        style={styles.frame}
      >
        <View aria-hidden style={styles.picture}>
          {uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
          {error && !uri && <Icon source={ImageOff} color="textMuted" />}
        </View>
        <UploadStateBadge state={state} />
      </Touchable>
      {photo.caption ? (
        <Typography variant="caption" color="textMuted" numberOfLines={2}>
          {photo.caption}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, gap: spacing.xs },
  frame: {
    minHeight: TILE_SIZE,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: spacing.xxs,
    borderRadius: radii.field,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  picture: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
