import type { StatementReport } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { PasteStep } from './paste-step';
import { PreviewStep } from './preview-step';
import { ReportList } from './report-list';

/** Three steps: paste, preview and result. */
export function StatementsScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [report, setReport] = useState<StatementReport | null>(null);
  const resetImport = (): void => {
    setText('');
    setReport(null);
  };

  if (!report) return <PasteStep text={text} onChangeText={setText} onPreviewed={setReport} />;
  if (!report.isCommitted)
    return (
      <PreviewStep
        text={text}
        preview={report}
        onBack={() => setReport(null)}
        onPosted={setReport}
      />
    );
  return (
    <ScreenFrame
      footer={
        <Button
          variant="secondary"
          label={t('statements.report.importAnother')}
          onPress={resetImport}
        />
      }
    >
      <ReportList report={report} />
    </ScreenFrame>
  );
}
