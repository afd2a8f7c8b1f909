import { screen } from '@testing-library/react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { renderWithProviders } from '@tests/support/render-with-providers';

it('reports the opposite state when a checkbox is pressed', async () => {
  const onChange = jest.fn();
  const { user } = renderWithProviders(<Checkbox label="Hall" isChecked onChange={onChange} />);

  await user.press(screen.getByRole('checkbox', { name: 'Hall', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});
