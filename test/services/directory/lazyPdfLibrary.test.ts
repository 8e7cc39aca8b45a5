import { createAppStore } from '@/store/createAppStore';
import { buildPanel } from '../../support/factories';
import { createFakeServices } from '../../support/fakeServices';

// The factory runs when the module is first required. During the imports above, it would throw.
const mockOnEvaluate = jest.fn();
jest.mock('@cantoo/pdf-lib', () => {
  mockOnEvaluate();
  return jest.requireActual('@cantoo/pdf-lib');
});

test('the PDF library is not evaluated until a directory is shared', async () => {
  const panel = buildPanel();
  const { actions } = createAppStore(createFakeServices([panel]));
  expect(mockOnEvaluate).not.toHaveBeenCalled();

  await actions.shareDirectory(panel.id);

  expect(mockOnEvaluate).toHaveBeenCalledTimes(1);
});
