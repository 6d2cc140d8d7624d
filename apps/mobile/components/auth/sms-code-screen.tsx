import { formatPhone } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCommand } from '@/hooks/use-command';
import { useCountdown } from '@/hooks/use-countdown';
import { goBack } from '@/lib/navigation';
import { recordCodeRequest, startSession, type CodeRequest } from '@/store/session';
import { CodeEntryScreen } from './code-entry-screen';

export function SmsCodeScreen({ phone, resendAtMs }: CodeRequest): ReactNode {
  const { t } = useTranslation();
  const verification = useCommand('verifyOtp');
  const resend = useCommand('requestOtp');
  const secondsLeft = useCountdown(resendAtMs);

  const verifyCode = (code: string): void =>
    verification.sendRequest(
      { body: { phone, code } },
      (reply) => void startSession({ id: reply.userId, role: reply.role, phone }, reply),
    );

  const resendCode = (): void =>
    resend.sendRequest({ body: { phone } }, ({ resendInSeconds }) => {
      if (verification.error) verification.clearError();
      recordCodeRequest(phone, resendInSeconds);
    });

  return (
    <CodeEntryScreen
      // A new code empties the field.
      key={resendAtMs}
      title={t('auth.code.title')}
      subtitle={t('auth.code.subtitle', { phone: formatPhone(phone) })}
      label={t('auth.code.label')}
      onBack={goBack}
      command={verification}
      onSubmit={verifyCode}
    >
      <Text variant="small" color="muted">
        {t('auth.code.keepSecret')}
      </Text>
      <ErrorBanner error={resend.error} />
      <Button
        variant="secondary"
        label={
          secondsLeft > 0
            ? t('auth.code.resendIn', { seconds: secondsLeft })
            : t('auth.code.resend')
        }
        onPress={resendCode}
        disabled={secondsLeft > 0}
        isPending={resend.isPending}
        needsConnection
      />
    </CodeEntryScreen>
  );
}
