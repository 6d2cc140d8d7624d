import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

const TOPICS = ['erased', 'kept', 'conditions'] as const;

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      {TOPICS.map((topic) => (
        <Column key={topic} gap="none">
          <Text variant="strong">{t(`settings.deletion.${topic}.title`)}</Text>
          <Text color="muted">{t(`settings.deletion.${topic}.text`)}</Text>
        </Column>
      ))}
    </Column>
  );
}
