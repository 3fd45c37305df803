import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/constraints.generated';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldFrame';
import { Sheet } from '../../components/Sheet';
import { TextBox } from '../../components/TextBox';
import { countCharacters, isBlank } from '../../domain/text';

const { maxLength } = LIMITS.PhotoUpdate.caption;

interface Props {
  initialCaption: string;
  /** Called however the sheet is closed, so that typed text is never dropped. */
  onClose(caption: string): void;
}

export function CaptionSheet({ initialCaption, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialCaption);
  const isTooLong = countCharacters(text) > maxLength;

  function confirmCaption(): void {
    if (!isTooLong) {
      onClose(isBlank(text) ? '' : text.trim());
    }
  }

  return (
    <Sheet
      title={t('editor.photos.caption')}
      onClose={confirmCaption}
      footer={<Button label={t('common.done')} onPress={confirmCaption} />}
    >
      <TextBox
        autoFocus
        label={t('editor.photos.caption')}
        placeholder={t('editor.photos.captionPlaceholder')}
        invalid={isTooLong}
        defaultValue={initialCaption}
        onChangeText={setText}
        onSubmitEditing={confirmCaption}
      />
      {isTooLong && (
        <FieldError
          message={t('common.validation.maxLength', { limit: maxLength })}
        />
      )}
    </Sheet>
  );
}
