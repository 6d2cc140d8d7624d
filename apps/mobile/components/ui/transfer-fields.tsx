import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from './form-text-field';

export function AmountField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return <FormTextField {...props} inputMode="decimal" autoComplete="off" />;
}

export function BankTxnIdField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('common.terms.bankTxnId')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
