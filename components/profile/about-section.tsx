import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/link-row';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { legalUrls } = useServices();
  const [isDisclaimerOpen, setIsDisclaimerOpen] = useState(false);
  const closeDisclaimer = (): void => setIsDisclaimerOpen(false);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Icon name="medkit-outline" />}
          title={t('profile.disclaimer')}
          onPress={() => setIsDisclaimerOpen(true)}
        />
        <LinkRow icon="document-text-outline" title={t('profile.terms')} url={legalUrls.terms} />
        <LinkRow icon="lock-closed-outline" title={t('profile.privacy')} url={legalUrls.privacy} />
      </RowGroup>
      {isDisclaimerOpen && (
        <Dialog title={t('auth.disclaimerTitle')} onDismiss={closeDisclaimer}>
          <Text>{t('auth.disclaimer')}</Text>
          <Button label={t('auth.understand')} onPress={closeDisclaimer} />
        </Dialog>
      )}
    </>
  );
}
