import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function ChangePasswordScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
