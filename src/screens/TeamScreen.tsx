import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function TeamScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
