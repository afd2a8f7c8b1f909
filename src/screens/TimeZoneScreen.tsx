import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function TimeZoneScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
