import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListRowProps } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useSetting } from '@/hooks/useSetting';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function AnalyticsSwitchRow(
  rowProps: Pick<ListRowProps, 'detail' | 'icon' | 'leading'>,
): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      {...rowProps}
      title={t('settings.analytics')}
      isOn={useSetting('analyticsEnabled')}
      onChange={(analyticsEnabled) => updateSettings({ analyticsEnabled })}
    />
  );
}
