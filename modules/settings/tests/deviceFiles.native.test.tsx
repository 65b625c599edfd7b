import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneForFile } from '@/tests/native/support/phone';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const phone = phoneForFile();

test('the export goes to the share sheet, and leaves the phone with the account', async () => {
  const { profile } = await phone.addLearner();
  phone.launch({ path: '/settings/delete-account' });

  fireEvent.press(await screen.findByText('Export my data'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect(JSON.parse(await shared.text()).profile.email).toBe(profile.email);

  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await screen.findByLabelText('Email');
  expect(shared.exists).toBe(false);
});
