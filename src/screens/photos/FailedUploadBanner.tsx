import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { showErrorToast } from '../../components/toast';
import { usePhotoActions, useUploadState } from '../../queries/photos';
import type { DraftPhoto } from '../../sync/drafts/draft';

interface Props {
  photo: DraftPhoto;
  /** Counted from 1. */
  number: number;
}

/** Offers to retry the upload of a failed photo; otherwise renders nothing. */
export function FailedUploadBanner({
  photo,
  number,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { retryPhoto } = usePhotoActions();
  return useUploadState(photo) === 'failed' ? (
    <Banner
      tone="danger"
      message={t('editor.photos.retry', { number })}
      onPress={() => retryPhoto(photo.id).catch(showErrorToast)}
    />
  ) : null;
}
