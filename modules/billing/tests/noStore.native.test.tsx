import { screen } from '@testing-library/react-native';

import { phoneForFile } from '@/tests/native/support/phone';

const phone = phoneForFile();

test.each(['/paywall', '/subscription'])(
  'with no Billing, %s sells nothing and says so',
  async (path) => {
    await phone.addLearner();
    phone.launch({ path, ports: { billing: undefined } });

    expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
  }
);
