import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { AccessibilityInfo } from 'react-native';
import { buildBreaker, buildDevice } from '../support/factories';
import { getButton, renderPanel } from '../support/panelScreens';
import { sampleGlowOpacity } from '../support/redGlow';
import { changeReduceMotion } from '../support/systemEvents';

const WARNING_GLYPH = String.fromCodePoint(MaterialCommunityIcons.glyphMap.alert);

async function renderRedBreaker({ isReduceMotionEnabled }) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReduceMotionEnabled);
  await renderPanel({ breakers: [buildBreaker({ devices: [buildDevice({ watts: 2280 })] })] });
}

test('under reduce motion, a red breaker has a steady glow and a warning icon', async () => {
  await renderRedBreaker({ isReduceMotionEnabled: true });

  expect(await sampleGlowOpacity()).toEqual([1, 1, 1, 1, 1]);
  expect(getButton(/^Slot 1,/)).toHaveTextContent(WARNING_GLYPH, { exact: false });
});

test('turning reduce motion on stops the pulse', async () => {
  await renderRedBreaker({ isReduceMotionEnabled: false });

  await changeReduceMotion(true);

  expect(await sampleGlowOpacity()).toEqual([1, 1, 1, 1, 1]);
});

test('turning reduce motion off starts the pulse', async () => {
  await renderRedBreaker({ isReduceMotionEnabled: true });

  await changeReduceMotion(false);

  expect(await sampleGlowOpacity()).toEqual([1, 0.3, 1, 0.3, 1]);
});
