import {
  computeAriaDisabled,
  computeAriaLabel,
} from '@testing-library/react-native/build/helpers/accessibility';
import {
  act,
  cleanupAsync,
  fireEvent,
  fireEventAsync,
  isHiddenFromAccessibility,
  renderAsync,
  screen,
} from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { DeviceEventEmitter, Linking } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { untilNothingCloses } from '@/platform/presenting';
import { App } from '@/shell/app';
import { CONTROL_ROLES, Driver, plain } from '../driver';
import { device } from './device';

function wordsIn(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  const words = node.children.map(wordsIn).join('');
  return node.type === 'Text' ? ` ${words} ` : words;
}

const frontModal = () => screen.UNSAFE_root.findAll((node) => node.type === 'Modal').at(-1);

function shown(matches: (node: ReactTestInstance) => boolean): ReactTestInstance[] {
  const front = frontModal() ?? screen.UNSAFE_root;
  const cache = new WeakMap();
  // A Modal has a window of its own, so hiding the screen behind it from a screen reader leaves it be.
  for (let behind = front.parent; behind; behind = behind.parent)
    if (behind.props['aria-hidden']) cache.set(behind, false);
  return front.findAll(
    (node) => typeof node.type === 'string' && matches(node) && !isHiddenFromAccessibility(node, { cache }),
  );
}

export class PhoneDriver extends Driver {
  protected async press(name: RegExp): Promise<boolean> {
    // iOS takes no taps while a sheet closes, and the next sheet opens right after.
    await untilNothingCloses();
    const [control] = shown(
      (node) =>
        CONTROL_ROLES.includes(node.props.role) &&
        !computeAriaDisabled(node) &&
        name.test(plain(computeAriaLabel(node) ?? wordsIn(node))),
    );
    // A finger does not wait for the handler, which may itself be waiting for her answer.
    if (control) await act(async () => void fireEvent.press(control));
    return control !== undefined;
  }

  async text(): Promise<string> {
    return plain(
      shown((node) => node.type === 'Text')
        .map(wordsIn)
        .join(' '),
    );
  }

  private async field(label: string): Promise<ReactTestInstance> {
    const find = () => shown((node) => node.type === 'TextInput' && computeAriaLabel(node) === label).at(-1);
    await this.until(() => find() !== undefined, `a field named "${label}"`);
    return find();
  }

  async fill(label: string, text: string): Promise<void> {
    await fireEventAsync.changeText(await this.field(label), text);
  }

  async valueOf(label: string): Promise<string> {
    return (await this.field(label)).props.value;
  }

  /** Starts the app, or starts it again on what the device holds. */
  async launch(): Promise<void> {
    await cleanupAsync();
    await renderAsync(createElement(App));
  }

  /** As when she taps a `childminder://` link. */
  async openLink(path: string): Promise<void> {
    const [, onLink] = jest.mocked(Linking.addEventListener).mock.calls.at(-1);
    await act(async () => onLink({ url: `childminder://${path}` }));
  }

  /** Android's back button. It goes to an open Modal, and else to the newest listener that takes it. */
  async pressBack(): Promise<void> {
    const modal = frontModal();
    await act(async () =>
      modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
    );
  }

  async setOnline(online: boolean): Promise<void> {
    device.setOnline(online);
  }
}
