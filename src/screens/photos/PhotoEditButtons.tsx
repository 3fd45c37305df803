import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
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
  const [sheet, setSheet] = useState<'caption' | 'removal'>();
  return (
    <>
      <ButtonRow weights={[1, 2]}>
        <Button
          variant="secondary"
          label={t('common.delete')}
          onPress={() => setSheet('removal')}
        />
        <Button
          icon={Pencil}
          label={t(
            caption ? 'editor.photos.editCaption' : 'editor.photos.addCaption',
          )}
          onPress={() => setSheet('caption')}
        />
      </ButtonRow>
      {sheet === 'caption' && (
        <CaptionSheet
          initialCaption={caption}
          onClose={text => {
            setSheet(undefined);
            if (text !== caption) {
              onCaption(text);
            }
          }}
        />
      )}
      {sheet === 'removal' && (
        <ConfirmSheet
          destructive
          title={t('editor.photos.removeTitle')}
          message={t('editor.photos.removeMessage')}
          confirmLabel={t('editor.photos.remove')}
          onConfirm={onRemove}
          onCancel={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
