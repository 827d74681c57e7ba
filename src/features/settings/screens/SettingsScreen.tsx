import Constants from 'expo-constants';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SubscriptionSection } from '@/features/premium';
import { useServices } from '@/services/servicesContext';
import { spacing } from '@/theme/tokens';

import { AboutGroup } from '../components/AboutGroup';
import { AnalyticsSwitchRow } from '../components/AnalyticsSwitchRow';
import { DisplayGroup } from '../components/DisplayGroup';
import { SettingsGroup } from '../components/SettingsGroup';
import { TrackingRow } from '../components/TrackingRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { trackingPermission } = useServices();

  return (
    <ScrollScreen header={<NavigationHeader title={t('common.settings')} />} gap={spacing.screen}>
      <SubscriptionSection />
      <DisplayGroup />
      <SettingsGroup title={t('settings.groups.privacy')} footnote={t('settings.storageNote')}>
        <AnalyticsSwitchRow icon={ChartColumn} detail={t('settings.analyticsDetail')} />
        {trackingPermission && <TrackingRow permission={trackingPermission} />}
      </SettingsGroup>
      <AboutGroup />
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('settings.appVersion', {
          appName: t('common.appName'),
          version: Constants.expoConfig?.version ?? '',
        })}
      </AppText>
    </ScrollScreen>
  );
}
