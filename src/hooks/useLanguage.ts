import { getLocaleLanguage, type Language } from '../domain/language';
import { FORMATS, type Formats } from '../i18n/formats';
import { usePlatform } from './useRuntime';
import { useStoreSelector } from './useStore';
import { useTranslation } from 'react-i18next';

/** The language that the settings and the system select. */
export function usePreferredLanguage(): Language {
  const { device } = usePlatform();
  const preference = useStoreSelector(state => state.preferences.language);
  return preference === 'system'
    ? getLocaleLanguage(device.getLocale())
    : preference;
}

/** The language of the texts on screen. */
export function useLanguage(): Language {
  return getLocaleLanguage(useTranslation().i18n.language);
}

export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}
