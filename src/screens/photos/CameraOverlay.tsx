import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { useServices } from '../../services/ServicesContext';
import type { ViewfinderHandle } from '../../services/types';
import { colors, radii, spacing } from '../../theme';
import { MediaOverlay } from './MediaOverlay';

const SHUTTER_SIZE = 72;

interface Props {
  /** Receives the URI of a temporary file. */
  onCapture(uri: string): void;
  onClose(): void;
}

export function CameraOverlay({ onCapture, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().camera;
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [state, setState] = useState<'ready' | 'capturing' | 'failed'>('ready');

  function capturePhoto(): void {
    setState('capturing');
    viewfinderRef.current
      ?.capturePhoto()
      .then(onCapture, () => setState('failed'));
  }

  return (
    <MediaOverlay
      title={t('editor.camera.title')}
      onClose={onClose}
      footer={
        <>
          {state === 'failed' ? (
            <Banner tone="danger" message={t('editor.camera.failed')} />
          ) : (
            <Typography variant="caption" color="borderStrong" centered>
              {t('editor.camera.privacy')}
            </Typography>
          )}
          <Touchable
            aria-label={t('editor.camera.shutter')}
            disabled={state === 'capturing'}
            onPress={capturePhoto}
            style={styles.shutter}
          >
            {state === 'capturing' && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )}
          </Touchable>
        </>
      }
    >
      <Viewfinder ref={viewfinderRef} onError={() => setState('failed')} />
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: spacing.xs,
    borderColor: colors.textDisabled,
    backgroundColor: colors.surface,
  },
});
