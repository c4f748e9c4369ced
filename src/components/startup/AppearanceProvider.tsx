import { useEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { usePreferredLanguage } from '../../hooks/useLanguage';
import {
  ReducedMotionContext,
  useSystemReducedMotion,
} from '../../hooks/useReducedMotion';
import { useStoreSelector } from '../../hooks/useStore';
import { ThemeContext, THEMES } from '../../hooks/useTheme';
import { createI18n } from '../../i18n/createI18n';

/** Provides the language, theme and motion that the settings and the system select. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const language = usePreferredLanguage();
  const [i18n] = useState(() => createI18n(language));
  const themePreference = useStoreSelector(state => state.preferences.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme =
    THEMES[themePreference === 'system' ? systemTheme : themePreference];
  const isMotionReduced = useSystemReducedMotion();

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ReducedMotionContext value={isMotionReduced}>
          {children}
        </ReducedMotionContext>
      </ThemeContext>
    </I18nextProvider>
  );
}
