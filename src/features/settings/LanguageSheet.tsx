import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { languageFor, OFFERED_LANGUAGES, offeredLanguage } from '../../locales/choice';
import { LANGUAGES } from '../../locales/languages';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { CheckIcon, LanguagesIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/LinkRow';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

/** `null` follows the phone. */
const useChosenLanguage = () =>
  useStore(useApp().settings.state, ({ language }) => offeredLanguage(language) ?? null);

export function LanguageRow() {
  const { t } = useTranslation();
  const routes = useRoutes();
  const chosen = useChosenLanguage();
  return (
    <LinkRow
      icon={LanguagesIcon}
      title={t('settings.language')}
      subtitle={chosen ? LANGUAGES[chosen].name : t('settings.phoneLanguage')}
      onPress={() => routes.navigate('Language')}
    />
  );
}

/** It stays open after a choice, so that a wrong tap is undone without reading a foreign language. */
export function LanguageSheet() {
  const { t } = useTranslation();
  const { settings } = useApp();
  const { goBack } = useRoutes();
  const { attempt } = useOverlays();
  const chosen = useChosenLanguage();
  const ofPhone = languageFor(null, useLocales());
  return (
    <Sheet title={t('settings.language')} onClose={goBack}>
      <Card role="radiogroup" aria-label={t('settings.language')}>
        {[null, ...OFFERED_LANGUAGES].map((language) => (
          <Row
            key={String(language)}
            role="radio"
            aria-checked={language === chosen}
            accessibilityLanguage={language ?? undefined}
            title={language ? LANGUAGES[language].name : t('settings.phoneLanguage')}
            subtitle={!language && LANGUAGES[ofPhone].name}
            trailing={language === chosen && <Icon glyph={CheckIcon} color="accent" />}
            onPress={() => attempt(() => settings.update({ language }))}
          />
        ))}
      </Card>
    </Sheet>
  );
}
