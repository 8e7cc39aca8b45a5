import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp, tapControl } from '../support/renderApp';

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

test.each([
  ['the three thresholds', ['Below 70%', '70% to 90%', 'Above 90%']],
  ['the formula with a worked example', ['1,200 W ÷ 120 V = 10.0 A', '10.0 A ÷ 20 A = 50%']],
  ['the main estimate and the legs', ['All watts on ÷ 240 V = main amps', /trips on its busier leg/]],
  ['when to call an electrician', [/is green, feels hot or smells burnt, leave it off/, /cuts no real power/]],
  ['that nothing leaves the device', [/^Nothing leaves this device/]],
  ['the disclaimer', [/planning aid, not a substitute for a licensed electrician/]],
])('the About tab states %s', async (_description, texts) => {
  await renderApp();

  await tapControl(/About/, TAB_ROLE);

  for (const text of texts) expect(screen.getByText(text)).toBeOnTheScreen();
});
