import { screen } from '@testing-library/react-native';
import { parsePanel } from '@/services/panel/panelFile';
import { buildBreaker, buildPanel } from './factories';
import { advanceTime, renderApp, tapControl, typeText } from './renderApp';

const SAVE_DELAY_MS = 500;

/** Opens the Panel view of a panel that has `panelFields`. */
export function renderPanel(panelFields = {}, otherPanels = []) {
  const panel = buildPanel(panelFields);
  return renderApp({ panels: [panel, ...otherPanels], url: `/panel/${panel.id}` });
}

/** Opens the circuit of a breaker in slot 1 that has `breakerFields`, above its Panel view. */
export async function renderCircuit(breakerFields = {}, otherBreakers = []) {
  const services = await renderPanel({ breakers: [buildBreaker(breakerFields), ...otherBreakers] });
  await tapControl(/^Slot 1\D/);
  return services;
}

export async function openCustomDeviceForm() {
  await tapControl('Add device');
  await tapControl(/^Custom,/);
}

export async function addCustomDevice(name, watts) {
  await openCustomDeviceForm();
  await typeText('Name', name);
  await typeText('Watts', watts);
  await tapControl('Save');
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getOption(name) {
  return screen.getByRole('radio', { name });
}

export function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

/** Returns, in screen reader order, the accessible names of the controls that have `role` and match `name`. */
export function listControlNames(role, name = /./) {
  return screen.queryAllByRole(role, { name }).map((control) => control.props.accessibilityLabel);
}

/** Waits for autosave, then parses every saved file. */
export async function readSavedPanels(services) {
  await advanceTime(SAVE_DELAY_MS);
  return [...services.panelStore.files.values()].map((text) => parsePanel(text));
}
