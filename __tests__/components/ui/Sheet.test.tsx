import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';

import { renderSheetWithAction } from '@tests/support/modals';

it('closes a sheet on the Android Back button', async () => {
  renderSheetWithAction(jest.fn());

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

  await waitFor(() => expect(screen.queryByText('Note')).not.toBeOnTheScreen());
});

it.each([
  { inputTop: 300, expectedCalls: [[{ y: 212, animated: false }]] },
  { inputTop: 50, expectedCalls: [] },
])(
  'reveals a focused input at inputTop=$inputTop only if the keyboard covers it',
  ({ inputTop, expectedCalls }) => {
    renderSheetWithAction(jest.fn());
    const { props, instance } = screen.UNSAFE_getByType(ScrollView);
    instance.scrollTo.mockClear();
    const target = { measureLayout: (_scrollView, onSuccess) => onSuccess(0, inputTop, 300, 48) };

    props.onFocus({ target });
    props.onLayout({ nativeEvent: { layout: { height: 200 } } });

    expect(instance.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);
