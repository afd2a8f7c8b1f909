import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function UpgradeScreen() {
  return (
    <Screen>
      <HeaderBar leading="close" />
    </Screen>
  );
}
