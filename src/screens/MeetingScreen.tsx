import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';

export function MeetingScreen() {
  return (
    <Screen>
      <HeaderBar />
    </Screen>
  );
}
