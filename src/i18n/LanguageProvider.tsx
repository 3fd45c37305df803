import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StorageError } from '../api/errors';
import { useServices } from '../services/ServicesContext';
import { i18n } from '.';
import {
  loadLanguagePreference,
  resolveLanguage,
  saveLanguagePreference,
  type LanguagePreference,
} from './languagePreference';

interface LanguageSetting {
  preference: LanguagePreference;
  /** Rejects with a `StorageError`, and then changes nothing. */
  changePreference(preference: LanguagePreference): Promise<void>;
}

const LanguageContext = createContext<LanguageSetting | null>(null);

/** Renders `children` once the language is known, so that no text flashes in the other one. */
export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { storage, device } = useServices();
  const [preference, setPreference] = useState<LanguagePreference>();

  useEffect(() => {
    void loadLanguagePreference(storage).then(async storedPreference => {
      await i18n.changeLanguage(
        resolveLanguage(storedPreference, device.locale),
      );
      setPreference(storedPreference);
    });
  }, [storage, device]);

  async function changePreference(value: LanguagePreference): Promise<void> {
    await saveLanguagePreference(storage, value).catch(error => {
      throw new StorageError('save language preference', error);
    });
    await i18n.changeLanguage(resolveLanguage(value, device.locale));
    setPreference(value);
  }

  return preference ? (
    <LanguageContext value={{ preference, changePreference }}>
      {children}
    </LanguageContext>
  ) : null;
}

export function useLanguageSetting(): LanguageSetting {
  const setting = useContext(LanguageContext);
  if (!setting) {
    throw new Error('useLanguageSetting requires a LanguageProvider');
  }
  return setting;
}
