import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function MeetingFormScreen() {
  return (
    <Screen>
      <HeaderBar leading="close" />
    </Screen>
  );
}
