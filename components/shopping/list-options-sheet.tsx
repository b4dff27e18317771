import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useShoppingEditor, useShoppingRows } from '@/hooks/use-shopping-list';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { formatShareText } from '@/lib/shopping/formatting';

type Option = 'share' | 'clearChecked' | 'edit' | 'clearAll';

type Props = { onEdit: () => void; onClose: () => void };

export function ListOptionsSheet({ onEdit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { rows, checkedRows } = useShoppingRows();
  const { deleteRows } = useShoppingEditor();

  function shareList(): void {
    Share.share({ message: formatShareText(rows, t) }).catch(() =>
      showToast(t('shopping.shareError'), 'error'),
    );
  }

  async function clearList(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('shopping.clearAllTitle'),
      message: t('shopping.clearAllMessage'),
      confirmLabel: t('shopping.clearAllConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteRows(rows);
  }

  function renderOption(option: Option, icon: IconName, action: () => unknown): ReactNode {
    const isDestructive = option === 'clearAll';
    return (
      <ListRow
        title={t(`shopping.${option}`)}
        titleColor={isDestructive ? 'statusErrorText' : undefined}
        leading={<IconTile name={icon} tone={isDestructive ? 'destructive' : 'neutral'} />}
        trailing={null}
        onPress={() => {
          onClose();
          action();
        }}
      />
    );
  }

  return (
    <Sheet title={t('shopping.options')} onClose={onClose}>
      <RowGroup>
        {checkedRows.length < rows.length && renderOption('share', 'share-outline', shareList)}
        {checkedRows.length > 0 &&
          renderOption('clearChecked', 'checkmark-done', () => deleteRows(checkedRows))}
        {renderOption('edit', 'remove-circle-outline', onEdit)}
        {renderOption('clearAll', 'trash-outline', clearList)}
      </RowGroup>
    </Sheet>
  );
}
