import { sixDigitCodeField } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import type { HeaderProps } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { CODE_LENGTH, extractCodeDigits } from '@/lib/one-time-code';

interface CodeEntryScreenProps extends HeaderProps {
  label: string;
  /** The useCommand result that onSubmit runs. */
  command: { isPending: boolean; error: Error | null; clearError: () => void };
  onSubmit: (code: string) => void;
  children: ReactNode;
}

/** Asks for a six-digit code, and submits it when the last digit arrives. */
export function CodeEntryScreen({
  label,
  command,
  onSubmit,
  children,
  ...header
}: CodeEntryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatError, formatFieldError } = useFormat();
  const [code, setCode] = useState('');
  const [formatIssue, setFormatIssue] = useState<{ message: string }>();

  const submitCode = (digits: string): void => {
    const result = sixDigitCodeField.safeParse(digits);
    setFormatIssue(result.error?.issues[0]);
    if (result.success) onSubmit(result.data);
  };

  const changeCode = (text: string): void => {
    const digits = extractCodeDigits(text);
    // A seventh digit must not resubmit a wrong code, because the tries are limited.
    if (digits === code || command.isPending) return;
    setCode(digits);
    setFormatIssue(undefined);
    if (command.error) command.clearError();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  };

  return (
    <Screen
      {...header}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => submitCode(code)}
          isPending={command.isPending}
          needsConnection
        />
      }
    >
      <TextField
        autoFocus
        label={label}
        value={code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        error={command.error ? formatError(command.error) : formatFieldError(formatIssue)}
        inputMode="numeric"
        // React Native maps this to sms-otp on Android and oneTimeCode on iOS.
        autoComplete="one-time-code"
        style={styles.code}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 24, letterSpacing: 6, textAlign: 'center' },
});
