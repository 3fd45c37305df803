import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon, type IconSource } from '../../components/Icon';
import { showErrorToast, showToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { usePhotoActions } from '../../queries/photos';
import { useServices } from '../../services/ServicesContext';
import type { DraftPhoto } from '../../sync/drafts/draft';
import {
  colors,
  GRID_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { CameraOverlay } from './CameraOverlay';
import { TILE_SIZE } from './PhotoTile';

const MAX_PICK_COUNT = 10;

interface SourceTileProps {
  icon: IconSource;
  label: string;
  onPress(): Promise<void>;
}

function SourceTile({ icon, label, onPress }: SourceTileProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress().catch(showErrorToast)}
      style={styles.tile}
    >
      <Icon source={icon} size={sizes.iconLarge} />
      <Typography
        variant="label"
        color="primary"
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

interface Props {
  onAdd(photo: DraftPhoto): void;
  /** A record saved during an import would miss its photos. */
  onImportingChange(isImporting: boolean): void;
}

export function AddPhotoTiles({
  onAdd,
  onImportingChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { camera, photoLibrary, device } = useServices();
  const { importPhoto } = usePhotoActions();
  const [step, setStep] = useState<'camera' | 'denied' | 'importing'>();

  /** The import includes `getUris`: the native picker closes before it has converted the images. */
  async function importImages(getUris: () => Promise<string[]>): Promise<void> {
    setStep('importing');
    onImportingChange(true);
    try {
      for (const uri of await getUris()) {
        await importPhoto(uri).then(onAdd, () =>
          showToast(t('editor.photos.importFailed'), 'danger'),
        );
      }
    } finally {
      onImportingChange(false);
      setStep(undefined);
    }
  }

  if (step === 'importing') {
    return (
      <View style={styles.tile}>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      </View>
    );
  }
  return (
    <>
      <SourceTile
        icon={Camera}
        label={t('editor.photos.capture')}
        onPress={async () =>
          setStep((await camera.requestPermission()) ? 'camera' : 'denied')
        }
      />
      <SourceTile
        icon={ImageIcon}
        label={t('editor.photos.pick')}
        onPress={() =>
          importImages(() => photoLibrary.pickImages(MAX_PICK_COUNT))
        }
      />
      {step === 'camera' && (
        <CameraOverlay
          onCapture={uri => importImages(async () => [uri])}
          onClose={() => setStep(undefined)}
        />
      )}
      {step === 'denied' && (
        <ConfirmSheet
          title={t('editor.camera.deniedTitle')}
          message={t('editor.camera.deniedMessage')}
          confirmLabel={t('editor.camera.openSettings')}
          onConfirm={() => {
            setStep(undefined);
            device.openSystemSettings().catch(showErrorToast);
          }}
          onCancel={() => setStep(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.field,
  },
});
