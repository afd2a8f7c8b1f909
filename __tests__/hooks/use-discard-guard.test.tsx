import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { renderWithProviders } from '@tests/support/render-with-providers';

const Stack = createNativeStackNavigator();

function HomeScreen({ navigation }) {
  return <Button label="Open" onPress={() => navigation.navigate('Form')} />;
}

function DirtyFormScreen({ navigation }) {
  const { allowLeaving } = useDiscardGuard(true);
  function handleSave() {
    allowLeaving();
    navigation.goBack();
  }
  return <HeaderBar title="Form" actions={<Button label="Save" onPress={handleSave} />} />;
}

async function openFormAndPress(buttonNames) {
  const { user } = renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Form" component={DirtyFormScreen} />
    </Stack.Navigator>,
  );
  for (const name of ['Open', ...buttonNames]) {
    await user.press(await screen.findByRole('button', { name }));
  }
  await waitFor(() => expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen());
  // Flushes the microtask in which React Navigation updates its list of guarded routes.
  await act(async () => {});
}

it('stays on the form after Keep editing', async () => {
  await openFormAndPress(['Back', 'Keep editing']);

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

it('leaves the form after Discard', async () => {
  await openFormAndPress(['Back', 'Discard']);

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

it('leaves without asking after allowLeaving', async () => {
  await openFormAndPress(['Save']);

  expect(screen.queryByText('Form')).not.toBeOnTheScreen();
});
