import { Component, type ReactNode } from 'react';

import { i18n } from '@/lib/i18n/i18n';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { TvButton } from '@/tv/components/ui/tv-button';
import { TvMessage } from '@/tv/components/ui/tv-message';
import { exitApp } from '@/tv/lib/platform';

type State = { hasFailed: boolean };

export class TvErrorBoundary extends Component<{ children: ReactNode }, State> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FocusScope keyHandlers={{ back: exitApp }}>
        <TvMessage
          icon="alert-circle-outline"
          title={i18n.t('profile.crash.title')}
          message={i18n.t('profile.crash.message')}
        >
          <TvButton label={i18n.t('common.tryAgain')} onPress={() => location.reload()} />
        </TvMessage>
      </FocusScope>
    );
  }
}
