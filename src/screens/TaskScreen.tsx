import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function TaskScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
