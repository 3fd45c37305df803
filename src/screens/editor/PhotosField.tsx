import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/SectionTitle';
import { AddPhotoTiles } from '../photos/AddPhotoTiles';
import { PhotoStrip } from '../photos/PhotoStrip';
import { useContentField, type EditorValues } from './useContentField';

interface Props {
  onImportingChange(isImporting: boolean): void;
}

export function PhotosField({ onImportingChange }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm<EditorValues>();
  const { value: photos, setValue: setPhotos } = useContentField('photos');
  return (
    <>
      <SectionTitle title={t('editor.sections.photos')} />
      <PhotoStrip photos={photos} onChange={setPhotos}>
        <AddPhotoTiles
          onAdd={photo => setPhotos([...form.getState().values.photos, photo])}
          onImportingChange={onImportingChange}
        />
      </PhotoStrip>
    </>
  );
}
