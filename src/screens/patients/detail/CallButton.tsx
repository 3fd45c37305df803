import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/toast';
import { useServices } from '../../../services/ServicesContext';

interface Props {
  /** Who is called, for the accessibility label. */
  name: string;
  phoneNumber: string;
}

export function CallButton({ name, phoneNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <IconButton
      icon={Phone}
      label={t('patients.detail.call', { name })}
      onPress={() =>
        device
          .dialPhoneNumber(phoneNumber)
          .catch(() => showToast(t('patients.detail.callFailed'), 'danger'))
      }
    />
  );
}
