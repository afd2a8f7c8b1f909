import { screen } from '@testing-library/react-native';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { renderOpenModal, waitUntilClosed } from '@tests/support/modals';

const OPTIONS = [
  { value: 'both', label: 'Note and task' },
  { value: 'note', label: 'Note only' },
];

it('reports the selected option and closes', async () => {
  const onSelect = jest.fn();
  const { user } = renderOpenModal((modalProps) => (
    <OptionSheet title="Delete" options={OPTIONS} onSelect={onSelect} {...modalProps} />
  ));

  await user.press(screen.getByRole('radio', { name: 'Note only' }));
  await waitUntilClosed();

  expect(onSelect).toHaveBeenCalledWith('note');
});
