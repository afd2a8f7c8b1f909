import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function ResetPasswordScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
