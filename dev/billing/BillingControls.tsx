import { type ReactElement, type ReactNode, useEffect, useReducer } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Section } from '@/components/layout/Section';
import { lightColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import type { FakeBilling, FakeBillingState } from './fakeBilling';
import { registerControlsShortcut } from './registerControlsShortcut';

interface BillingControlsProps {
  billing: FakeBilling;
}

interface SettingSectionProps<Key extends keyof FakeBillingState> extends BillingControlsProps {
  title: string;
  stateKey: Key;
  values: (FakeBillingState[Key] & string)[];
}

function SettingSection<Key extends keyof FakeBillingState>({
  billing,
  title,
  stateKey,
  values,
}: SettingSectionProps<Key>): ReactElement {
  const selectedValue = useStore(billing.state, (state) => state[stateKey]);
  return (
    <Section title={title}>
      <ButtonRow>
        {values.map((value) => (
          <Button
            key={value}
            size="small"
            variant={value === selectedValue ? 'primary' : 'secondary'}
            label={value}
            onPress={() => billing.state.setState({ [stateKey]: value })}
          />
        ))}
      </ButtonRow>
    </Section>
  );
}

function SubscriptionActions({ billing }: BillingControlsProps): ReactElement {
  const { entitlement, otherDeviceEntitlement, pendingPlanId } = useStore(billing.state);
  const subscription = otherDeviceEntitlement ?? entitlement;
  const actions = [
    {
      label: 'Buy on another device',
      isDisabled: subscription.isPremium,
      onPress: () => billing.purchaseOnAnotherDevice('yearly'),
    },
    {
      label: 'Approve pending purchase',
      isDisabled: pendingPlanId === null,
      onPress: billing.approvePendingPurchase,
    },
    { label: 'End trial', isDisabled: entitlement.trialEndsAt === null, onPress: billing.endTrial },
    { label: 'Expire', isDisabled: !subscription.isPremium, onPress: billing.expireSubscription },
  ];

  return (
    <Section title="Subscription" caption={subscription.plan ?? 'not subscribed'}>
      <ButtonRow>
        {actions.map((action) => (
          <Button key={action.label} size="small" variant="secondary" {...action} />
        ))}
      </ButtonRow>
      <AppText variant="footnote" color="textSecondary">
        The app sees a change when it returns to the foreground or opens Settings or Premium. A
        purchase on another device needs Restore.
      </AppText>
    </Section>
  );
}

/** The fake store's control panel. It draws nothing until its shortcut opens it. */
export function BillingControls({ billing }: BillingControlsProps): ReactNode {
  const [isOpen, toggleControls] = useReducer((wasOpen: boolean) => !wasOpen, false);
  useEffect(() => registerControlsShortcut(toggleControls), []);

  return (
    isOpen && (
      <View role="dialog" aria-label="Fake store" style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText variant="title">Fake store</AppText>
          <SettingSection
            billing={billing}
            title="Store"
            stateKey="mode"
            values={['working', 'paused', 'failing', 'unavailable']}
          />
          <SettingSection
            billing={billing}
            title="Free trial"
            stateKey="trial"
            values={['week', 'month', 'none']}
          />
          <SettingSection
            billing={billing}
            title="Purchase outcome"
            stateKey="purchaseOutcome"
            values={['purchased', 'pending', 'canceled', 'failed']}
          />
          <SubscriptionActions billing={billing} />
          <Button label="Close" onPress={toggleControls} />
        </ScrollView>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '100%',
    maxWidth: 480,
    paddingTop: initialWindowMetrics?.insets.top,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: lightColors.surface,
    boxShadow: `0 0 24px ${lightColors.scrim}`,
  },
  content: { gap: spacing.lg, padding: spacing.screen },
});
