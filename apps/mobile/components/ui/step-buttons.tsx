import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';
import { Row } from './layout';

interface StepButtonsProps extends ButtonProps {
  onBack: () => void;
  error?: Error | null;
}

/** Back, beside the button that sends what was reviewed. */
export function StepButtons({ onBack, error, ...button }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner error={error} />
      <Row wrap>
        <Button
          variant="secondary"
          label={t('common.back')}
          onPress={onBack}
          disabled={button.isPending}
        />
        <Button fill needsConnection {...button} />
      </Row>
    </>
  );
}
