import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { openExternalUrl } from '@/lib/navigation/external-links';

type Props = { icon: IconName; title: string; subtitle?: string; url: string };

/** A row that opens `url` outside the app. */
export function LinkRow({ icon, url, ...props }: Props): ReactNode {
  return (
    <ListRow
      {...props}
      role="link"
      leading={<Icon name={icon} />}
      trailing={<Icon name="open-outline" size={18} color="textSubtle" />}
      onPress={() => openExternalUrl(url)}
    />
  );
}
