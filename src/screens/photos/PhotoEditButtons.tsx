import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Typography } from '../../components/Typography';
import { CaptionSheet } from './CaptionSheet';

interface Props {
  caption: string;
  onCaption(caption: string): void;
  onRemove(): void;
}

export function PhotoEditButtons({
  caption,
  onCaption,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'caption' | 'removal'>();

  // Asked in place: a sheet would close together with the viewer, and iOS dismisses one modal at a time.
  if (step === 'removal') {
    return (
      <>
        <Typography role="alert" variant="heading" color="onPrimary">
          {t('editor.photos.removeTitle')}
        </Typography>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => setStep(undefined)}
          />
          <Button
            variant="danger"
            label={t('editor.photos.remove')}
            onPress={onRemove}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      <ButtonRow weights={[1, 2]}>
        <Button
          variant="secondary"
          label={t('common.delete')}
          onPress={() => setStep('removal')}
        />
        <Button
          icon={Pencil}
          label={t(
            caption ? 'editor.photos.editCaption' : 'editor.photos.addCaption',
          )}
          onPress={() => setStep('caption')}
        />
      </ButtonRow>
      {step === 'caption' && (
        <CaptionSheet
          initialCaption={caption}
          onClose={text => {
            setStep(undefined);
            if (text !== caption) {
              onCaption(text);
            }
          }}
        />
      )}
    </>
  );
}
