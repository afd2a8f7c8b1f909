import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function DeleteAccountScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
