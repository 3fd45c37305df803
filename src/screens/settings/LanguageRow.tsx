import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/toast';
import { LANGUAGE_PREFERENCES } from '../../i18n/languagePreference';
import { useLanguageSetting } from '../../i18n/LanguageProvider';
import { ChoiceSheet } from './ChoiceSheet';
import { SettingsRow } from './SettingsRow';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { preference, changePreference } = useLanguageSetting();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Languages}
        title={t('settings.language.title')}
        value={t(`settings.language.${preference}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t('settings.language.title')}
          options={LANGUAGE_PREFERENCES.map(value => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          value={preference}
          onSelect={value => changePreference(value).catch(showErrorToast)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
