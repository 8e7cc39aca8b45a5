import { screen } from '@testing-library/react-native';
import { buildBreaker, buildPanel } from '../support/factories';
import { advanceTime, renderApp, tapControl } from '../support/renderApp';

function renderDirectory(breakers) {
  return renderApp({ panels: [buildPanel({ id: 'home', breakers })], url: '/panel/home/directory' });
}

async function sharePdf() {
  await tapControl('Print or share PDF');
  await advanceTime(100);
}

test('the panel menu opens the directory', async () => {
  const breakers = [buildBreaker({ slot: 2, poles: 2, rating: 50, label: 'Hot tub', protectionType: 'gfci' })];
  await renderApp({ panels: [buildPanel({ id: 'home', breakers })], url: '/panel/home' });

  await tapControl('Actions for Main house');
  await tapControl('Door directory');

  expect(screen.getByLabelText('Slot 2/4, Hot tub, 50 A, GFCI')).toBeOnTheScreen();
});

test('"Print or share PDF" shares a PDF named after the panel', async () => {
  const { fileSharer } = await renderDirectory([buildBreaker({ label: 'Lānai 🌴' })]);

  await sharePdf();

  const [{ name, bytes }] = fileSharer.sharedFiles;
  expect(name).toMatch(/^Loadline-Main-house-directory-[\d-]+\.pdf$/);
  expect(Buffer.from(bytes).toString('ascii', 0, 5)).toBe('%PDF-');
});

test('the share button is disabled while the share sheet is open', async () => {
  const { fileSharer } = await renderDirectory([]);
  fileSharer.shareFile = () => new Promise(() => {});

  await sharePdf();

  expect(screen.getByRole('button', { name: 'Print or share PDF' })).toBeDisabled();
});

test('a failure to share shows a notice and allows a retry', async () => {
  const { fileSharer } = await renderDirectory([]);
  fileSharer.isFailing = true;

  await sharePdf();

  expect(screen.getByText('Couldn’t share the file — storage full?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print or share PDF' })).toBeEnabled();
});

test('an unprintable label is named before sharing', async () => {
  await renderDirectory([buildBreaker({ slot: 7, label: '厨房' })]);

  expect(screen.getByText('The PDF leaves a line for you to write in “厨房” (slot 7).')).toBeOnTheScreen();
});

test('a panel without breakers offers a blank card', async () => {
  await renderDirectory([]);

  expect(screen.getByText(/print it blank/)).toBeOnTheScreen();
});

test('the directory of a deleted panel says that the panel no longer exists', async () => {
  await renderApp({ url: '/panel/home/directory' });

  expect(screen.getByText('This panel no longer exists')).toBeOnTheScreen();
});
