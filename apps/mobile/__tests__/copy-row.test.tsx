import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent } from '@testing-library/react-native';
import { CopyRow } from '@/components/ui/copy-row';
import { renderInApp } from './support/render';

test('Copy puts copyValue on the native clipboard and confirms it', async () => {
  renderInApp(<CopyRow label="Account" value="000 123 456" copyValue="000123456" />);

  await userEvent.press(screen.getByRole('button', { name: 'Copy: Account' }));

  expect(Clipboard.setString).toHaveBeenCalledWith('000123456');
  expect(await screen.findByRole('button', { name: 'Copied: Account' })).toBeOnTheScreen();
});
