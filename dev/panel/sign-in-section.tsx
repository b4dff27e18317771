import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { createTestSession, listCapturedMail, type CapturedMail } from '@/dev/dev-api';
import { TestAccountList } from '@/dev/test-account-list';
import { recordDisclaimerAcceptance } from '@/lib/auth/disclaimer';
import { openSignInLink } from '@/lib/auth/email-link';
import { startSession } from '@/lib/auth/session';
import { showError } from '@/lib/feedback/toast';

const MAILBOX_POLL_INTERVAL_MS = 1000;
const VISIBLE_MAIL_COUNT = 3;

function useCapturedMail(): CapturedMail[] {
  const [mail, setMail] = useState<CapturedMail[]>([]);
  useEffect(() => {
    const loadMail = (): void => void listCapturedMail().then(setMail, () => setMail([]));
    loadMail();
    const interval = setInterval(loadMail, MAILBOX_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return mail.slice(0, VISIBLE_MAIL_COUNT);
}

export function SignInSection({ onSignIn }: { onSignIn: () => void }): ReactNode {
  const mail = useCapturedMail();

  function signInAs(email: string): void {
    recordDisclaimerAcceptance();
    createTestSession(email).then(startSession).catch(showError);
    onSignIn();
  }

  function openMail({ text }: CapturedMail): void {
    void openSignInLink(/http\S+/.exec(text)?.[0] ?? '');
    onSignIn();
  }

  return (
    <View>
      <SectionHeader title="Test accounts" />
      <TestAccountList onSelect={signInAs} />
      <SectionHeader title="Mailbox" />
      <RowGroup>
        {mail.length === 0 && (
          <ListRow title="No mail yet" subtitle="Ask for a sign-in link on Welcome." />
        )}
        {mail.map((message) => (
          <ListRow
            key={message.text}
            title={message.to}
            subtitle={message.subject}
            onPress={() => openMail(message)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
