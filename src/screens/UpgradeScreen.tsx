import { ScrollView, View } from 'react-native';

import { PlanHeading } from '@/components/billing/PlanHeading';
import { ProBenefits } from '@/components/billing/ProBenefits';
import { UpgradeActions } from '@/components/billing/UpgradeActions';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { useBilling } from '@/hooks/use-billing';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useCurrentUser } from '@/hooks/use-session';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles } from '@/hooks/use-theme';
import type { StackScreenProps } from '@/navigation/types';

// In a shorter window the benefits follow the buttons, which they would push out of view.
const MIN_TALL_WINDOW_HEIGHT = 740;

export function UpgradeScreen({ navigation, route }: StackScreenProps<'Upgrade'>) {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle('window');
  const isWindowTall = useScaledWindow().height >= MIN_TALL_WINDOW_HEIGHT;
  const user = useCurrentUser();
  const next = route.params?.next;

  function resumeAction() {
    // The user may have closed this screen while the request was pending.
    if (!navigation.isFocused()) return;
    if (next) navigation.replace('MeetingForm', next);
    else navigation.goBack();
  }

  const billing = useBilling(resumeAction);
  const { plan, trialEndsAt } = billing.subscription ?? user;

  return (
    <Screen>
      <HeaderBar leading="close" />
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <PlanHeading plan={plan} trialEndsAt={trialEndsAt} />
        {isWindowTall && <ProBenefits />}
        <View style={styles.actions}>
          <UpgradeActions billing={billing} onContinue={next && resumeAction} />
        </View>
        {!isWindowTall && <ProBenefits />}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
}));
