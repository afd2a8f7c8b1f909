import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function CategoriesScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
