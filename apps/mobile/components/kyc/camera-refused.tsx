import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { HeaderProps } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { openAppSettings } from '@/lib/platform/app-settings';

interface CameraRefusedProps {
  header: HeaderProps;
  /** Absent when the system will not show its prompt again. */
  onAskAgain?: () => void;
}

export function CameraRefused({ header, onAskAgain }: CameraRefusedProps): ReactNode {
  const { t } = useTranslation();
  const [showsBrowserHelp, setShowsBrowserHelp] = useState(false);

  async function openSettings(): Promise<void> {
    if (!(await openAppSettings())) setShowsBrowserHelp(true);
  }

  return (
    <Screen
      {...header}
      footer={
        <>
          <Button
            label={t('kyc.permission.openSettings')}
            icon="settings"
            onPress={() => void openSettings()}
          />
          {onAskAgain && (
            <Button label={t('common.retry')} variant="secondary" onPress={onAskAgain} />
          )}
        </>
      }
    >
      <EmptyState
        icon="no-photography"
        title={t('kyc.permission.title')}
        message={t('kyc.permission.message')}
      />
      {showsBrowserHelp && (
        <Sheet title={t('kyc.permission.browserTitle')} onClose={() => setShowsBrowserHelp(false)}>
          <Text>{t('kyc.permission.browserHelp')}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
