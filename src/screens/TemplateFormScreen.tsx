import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function TemplateFormScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
