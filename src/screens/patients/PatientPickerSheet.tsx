import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema.generated';
import { Overlay } from '../../components/Overlay';
import { Screen } from '../../components/Screen';
import { PatientSearchView } from './list/PatientSearchView';

interface Props {
  /** Followed by `onClose`. */
  onSelect(patient: Patient): void;
  onClose(): void;
}

/** Fills the window, since the keyboard would leave a bottom sheet no room for results. */
export function PatientPickerSheet({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('patients.list.pickerTitle');
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen>
        <PatientSearchView
          title={title}
          onBack={onClose}
          onSelect={patient => {
            onSelect(patient);
            onClose();
          }}
        />
      </Screen>
    </Overlay>
  );
}
