import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { ExportButton } from './ExportButton';

test('a failed export is reported', async () => {
  const shareSheet = { shareFile: () => Promise.reject(new Error('ENOSPC')) };
  const table = { title: 'Report', header: ['Week'], rows: [] };
  renderComponent(<ExportButton label="Export" createTable={() => table} />, {
    services: { shareSheet },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Export' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be shared/);
});
