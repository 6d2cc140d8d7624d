import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useCommand } from '@/hooks/use-command';
import { goBack } from '@/lib/navigation';
import { completeSecondFactor } from '@/store/session';
import { CodeEntryScreen } from './code-entry-screen';

export function AuthenticatorScreen(): ReactNode {
  const { t } = useTranslation();
  const verification = useCommand('verifyTotp');
  return (
    <CodeEntryScreen
      title={t('auth.authenticator.title')}
      subtitle={t('auth.authenticator.subtitle')}
      label={t('auth.authenticator.label')}
      onBack={goBack}
      command={verification}
      onSubmit={(code) =>
        verification.sendRequest({ body: { code } }, (reply) => void completeSecondFactor(reply))
      }
    >
      <Text variant="small" color="muted">
        {t('auth.authenticator.lost')}
      </Text>
    </CodeEntryScreen>
  );
}
