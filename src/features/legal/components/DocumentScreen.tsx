import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { spacing } from '@/theme/tokens';

interface DocumentScreenProps {
  title: string;
  sections: { title: string; body: string }[];
}

export function DocumentScreen({ title, sections }: DocumentScreenProps): ReactElement {
  return (
    <ScrollScreen header={<NavigationHeader title={title} />} gap={spacing.md}>
      {sections.map((section) => (
        <Card key={section.title}>
          <Section title={section.title}>
            <AppText color="textSecondary">{section.body}</AppText>
          </Section>
        </Card>
      ))}
    </ScrollScreen>
  );
}
