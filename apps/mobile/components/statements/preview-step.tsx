import type { StatementReport } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@/components/ui/screen-frame';
import { StepButtons } from '@/components/ui/step-buttons';
import { useStatementImport } from '@/hooks/use-statements';
import { PostStatementSheet } from './post-statement-sheet';
import { ReportList } from './report-list';
import { hasNewCredits } from './report-notices';

interface PreviewStepProps {
  text: string;
  preview: StatementReport;
  onBack: () => void;
  onPosted: (report: StatementReport) => void;
}

export function PreviewStep({ text, preview, onBack, onPosted }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const command = useStatementImport({ commit: true });
  return (
    <ScreenFrame
      footer={
        <StepButtons
          onBack={onBack}
          label={t('statements.report.post')}
          onPress={() => setIsConfirming(true)}
          disabled={!hasNewCredits(preview)}
          isPending={command.isPending}
        />
      }
    >
      <ReportList report={preview} />
      {isConfirming && (
        <PostStatementSheet
          report={preview}
          command={command}
          onConfirm={() => command.sendText(text, onPosted)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenFrame>
  );
}
