import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function UnsavedWritesScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
