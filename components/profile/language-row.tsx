import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Sheet } from '@/components/ui/sheet';
import { LANGUAGES, type Language } from '@/lib/i18n/i18n';
import { usePreferences } from '@/lib/preferences/preferences-store';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = usePreferences((preferences) => preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(language: Language | null): void {
    usePreferences.setState({ language });
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        leading={<Icon name="language-outline" />}
        title={t('profile.language')}
        value={t('profile.languageName')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('profile.language')} onClose={() => setIsOpen(false)}>
          <RowGroup role="radiogroup" aria-label={t('profile.language')}>
            {[null, ...LANGUAGES].map((language) => (
              <ListRow
                key={language ?? 'device'}
                role="radio"
                aria-checked={language === selectedLanguage}
                title={
                  language
                    ? t('profile.languageName', { lng: language })
                    : t('profile.deviceLanguage')
                }
                trailing={
                  <SelectionIndicator shape="radio" isSelected={language === selectedLanguage} />
                }
                onPress={() => selectLanguage(language)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
