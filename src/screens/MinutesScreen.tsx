import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function MinutesScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
