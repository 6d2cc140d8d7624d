import type { ExportName } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsWide } from '@/hooks/use-is-wide';
import { ExportSheet } from './export-sheet';

/** A header action that opens the export sheet. */
export function ExportButton({ initialName }: { initialName: ExportName }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const button = {
    icon: 'file-download',
    label: t('books.export.title'),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isWide ? <Button {...button} variant="gold" /> : <IconButton {...button} isOnDark />}
      {isOpen && <ExportSheet initialName={initialName} onClose={() => setIsOpen(false)} />}
    </>
  );
}
