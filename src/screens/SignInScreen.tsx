import { LargeTitle } from '@/components/ui/LargeTitle';
import { Screen } from '@/components/ui/Screen';

export function SignInScreen() {
  return (
    <Screen>
      <LargeTitle title="Minutebook" />
    </Screen>
  );
}
