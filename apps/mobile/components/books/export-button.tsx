import type { ExportName } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ExportSheet } from './export-sheet';

export function ExportButton({
  initialName,
  isOnDark,
}: {
  initialName: ExportName;
  isOnDark?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={isOnDark ? 'gold' : 'secondary'}
        icon="file-download"
        label={t('books.export.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet initialName={initialName} onClose={() => setIsOpen(false)} />}
    </>
  );
}
