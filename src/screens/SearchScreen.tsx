import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function SearchScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
