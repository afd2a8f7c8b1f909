import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function SignUpScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
