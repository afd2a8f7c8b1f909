import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function ProfileScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
