import type { PropsWithChildren, ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import type { AvoidList } from '@/domain/profile/profile';

interface AvoidListSectionProps extends PropsWithChildren {
  title: string;
  /** The lists whose values the caption counts. */
  listNames: (keyof AvoidList)[];
}

export function AvoidListSection({
  title,
  listNames,
  children,
}: AvoidListSectionProps): ReactElement {
  const { t } = useTranslation();
  const count = useWatch<AvoidList, (keyof AvoidList)[]>({ name: listNames }).flat().length;
  return (
    <Section title={title} caption={count > 0 ? t('common.itemCount', { count }) : undefined}>
      {children}
    </Section>
  );
}
