import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

const TEST_ACCOUNTS = [
  { email: 'member@example.com', description: 'Member in week 4' },
  { email: 'new@example.com', description: 'New user' },
  { email: 'visitor@example.com', description: 'Visitor with a plan' },
  { email: 'expired@example.com', description: 'Expired member' },
];

type Props = { onSelect: (email: string) => void; children?: ReactNode };

/** `children` are additional rows. */
export function TestAccountList({ onSelect, children }: Props): ReactNode {
  return (
    <RowGroup>
      {TEST_ACCOUNTS.map(({ email, description }) => (
        <ListRow key={email} title={description} subtitle={email} onPress={() => onSelect(email)} />
      ))}
      {children}
    </RowGroup>
  );
}
