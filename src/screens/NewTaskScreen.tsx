import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function NewTaskScreen() {
  return (
    <Screen>
      <HeaderBar leading="close" />
    </Screen>
  );
}
