import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { UploadState } from '../../queries/photos';
import type { Tone } from '../../theme';

const TONES: Record<UploadState, Tone> = {
  pending: 'warning',
  uploaded: 'success',
  failed: 'danger',
};

export function UploadStateBadge({
  state,
}: {
  state: UploadState;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t(`editor.photos.state.${state}`)} tone={TONES[state]} />
  );
}
