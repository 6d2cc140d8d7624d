import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@ponleu/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Checkbox } from '@/components/ui/choice';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { useCommand } from '@/hooks/use-command';
import { ApiRefusal, isRefusal, NetworkError } from '@/lib/api/errors';
import { goBack } from '@/lib/navigation';
import { recordCodeRequest } from '@/store/session';

const formSchema = routes.requestOtp.body.extend({ isOwnNumber: z.boolean().refine(Boolean) });

function openCodeScreen(phone: string, resendInSeconds: number): void {
  recordCodeRequest(phone, resendInSeconds);
  router.navigate('/code');
}

/** A code can be on its way after a lost reply, or after the app restarted between two requests. */
function isCodePossiblySent(error: Error | null): boolean {
  return (
    error instanceof NetworkError ||
    isRefusal(error, 'code_just_sent') ||
    isRefusal(error, 'too_many_codes')
  );
}

export function PhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const { sendRequest, isPending, error } = useCommand('requestOtp');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phone: '', isOwnNumber: false },
  });
  const ownNumber = useController({ control, name: 'isOwnNumber' });

  const requestCode = handleSubmit(({ phone }) =>
    sendRequest({ body: { phone } }, ({ resendInSeconds }) =>
      openCodeScreen(phone, resendInSeconds),
    ),
  );
  const enterExistingCode = handleSubmit(({ phone }) =>
    openCodeScreen(phone, error instanceof ApiRefusal ? (error.retryAfterSeconds ?? 0) : 0),
  );

  return (
    <Screen
      title={t('auth.signIn')}
      subtitle={t('auth.phone.subtitle')}
      onBack={goBack}
      footer={
        <Button
          label={t('auth.phone.sendCode')}
          onPress={() => void requestCode()}
          isPending={isPending}
          needsConnection
        />
      }
    >
      <ErrorBanner error={error} />
      {isCodePossiblySent(error) && (
        <Button
          variant="secondary"
          label={t('auth.phone.haveCode')}
          onPress={() => void enterExistingCode()}
        />
      )}
      <FormTextField
        control={control}
        name="phone"
        label={t('common.terms.phone')}
        hint={t('auth.phone.hint')}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => void requestCode()}
      />
      <Checkbox
        label={t('auth.phone.ownName')}
        isChecked={ownNumber.field.value}
        onChange={ownNumber.field.onChange}
        error={ownNumber.fieldState.error && t('auth.phone.ownNameRequired')}
      />
    </Screen>
  );
}
