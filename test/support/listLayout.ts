import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceTime } from './renderApp';

const ROW_HEIGHT = 60;
const WIDTH = 390;
const BATCH_INTERVAL_MS = 50;

function reportLayout(element, y, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y, width: WIDTH, height } } });
}

/** The cells are the children of the list's content that measure themselves and track focus. */
function listCells(list) {
  return list.findAll(({ type, props }) => type === 'View' && props.onLayout && props.onFocusCapture);
}

/** Jest has no layout engine. Reports the sizes that a phone would, until the virtualized list mounts no more rows. */
export async function layOutList({ viewportHeight }) {
  const list = screen.UNSAFE_getByType(FlatList);
  const scrollView = list.findByType('RCTScrollView');
  reportLayout(scrollView, 0, viewportHeight);
  let measuredCount = 0;
  while (measuredCount < listCells(list).length) {
    const cells = listCells(list);
    for (; measuredCount < cells.length; measuredCount += 1) {
      reportLayout(cells[measuredCount], measuredCount * ROW_HEIGHT, ROW_HEIGHT);
    }
    fireEvent(scrollView, 'contentSizeChange', WIDTH, measuredCount * ROW_HEIGHT);
    await advanceTime(BATCH_INTERVAL_MS);
  }
}
