import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { HeaderButton } from '@/components/buttons/HeaderButton';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

/** Done replaces the action in `children` while typing, since a multiline field's return key adds a line. */
export function ReviewHeader({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const doneButton = (
    <HeaderButton
      variant="text"
      icon={Check}
      label={t('common.done')}
      onPress={() => Keyboard.dismiss()}
    />
  );

  return <NavigationHeader title={title} action={isKeyboardVisible ? doneButton : children} />;
}
