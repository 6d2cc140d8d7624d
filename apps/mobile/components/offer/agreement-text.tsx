import { memo, type ReactNode } from 'react';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { parseAgreementSections } from '@/lib/application/agreement-sections';

export const AgreementText = memo(function AgreementText({ text }: { text: string }): ReactNode {
  return (
    <Column>
      {parseAgreementSections(text).map(({ heading, paragraphs }, index) => (
        <Column key={heading} gap="xs">
          <Text variant={index === 0 ? 'section' : 'strong'} role="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Column>
      ))}
    </Column>
  );
});
