import type { OverdueLoan } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/ui/paged-list';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useOverdueLoans } from '@/hooks/use-collections';
import { CONTACT_RULE_VALUES } from '@/lib/contact-rules';
import { CallSheet } from './call-sheet';
import { ContactLog } from './contact-log';
import { OverdueCard, type SheetSelection } from './overdue-card';
import { TextSheet } from './text-sheet';

function LogSheet({ loan, onClose }: { loan: OverdueLoan; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('collections.log')} onClose={onClose}>
      <Text variant="section">{loan.borrower.fullName}</Text>
      <ContactLog loanId={loan.id} />
    </Sheet>
  );
}

const sheets = { call: CallSheet, text: TextSheet, log: LogSheet };

export function OverdueScreen(): ReactNode {
  const { t } = useTranslation();
  const loans = useOverdueLoans();
  const [selection, setSelection] = useState<SheetSelection | null>(null);
  const SelectedSheet = selection && sheets[selection.sheet];

  return (
    <>
      <ListScreen
        header={{
          title: t('collections.title'),
          subtitle: t('collections.subtitle', CONTACT_RULE_VALUES),
        }}
        isFullWidth
        query={loans}
        getKey={(loan) => loan.id}
        renderItem={(loan) => <OverdueCard loan={loan} onOpenSheet={setSelection} />}
        empty={{
          icon: 'task-alt',
          title: t('collections.emptyTitle'),
          message: t('collections.emptyMessage'),
        }}
      />
      {SelectedSheet && (
        <SelectedSheet
          loan={loans.data?.find(({ id }) => id === selection.loan.id) ?? selection.loan}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}
