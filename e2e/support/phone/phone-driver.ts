import {
  computeAriaDisabled,
  computeAriaLabel,
} from '@testing-library/react-native/build/helpers/accessibility';
import { fireEventAsync, isHiddenFromAccessibility, screen } from '@testing-library/react-native/pure';
import type { ReactTestInstance } from 'react-test-renderer';
import { untilNothingCloses } from '@/platform/presenting';
import { CONTROL_ROLES, Driver, plain } from '../driver';
import { device } from './device';

function wordsIn(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  const words = node.children.map(wordsIn).join('');
  return node.type === 'Text' ? ` ${words} ` : words;
}

function shown(matches: (node: ReactTestInstance) => boolean) {
  const front = screen.UNSAFE_root.findAll((node) => node.type === 'Modal').at(-1) ?? screen.UNSAFE_root;
  const cache = new WeakMap();
  return front.findAll(
    (node) => typeof node.type === 'string' && matches(node) && !isHiddenFromAccessibility(node, { cache }),
  );
}

export class PhoneDriver extends Driver {
  protected async press(name: RegExp) {
    // iOS takes no taps while a sheet closes, and the next sheet opens right after.
    await untilNothingCloses();
    const [control] = shown(
      (node) =>
        CONTROL_ROLES.includes(node.props.role) &&
        !computeAriaDisabled(node) &&
        name.test(plain(computeAriaLabel(node) ?? wordsIn(node))),
    );
    if (control) await fireEventAsync.press(control);
    return control !== undefined;
  }

  async text() {
    return plain(
      shown((node) => node.type === 'Text')
        .map(wordsIn)
        .join(' '),
    );
  }

  private async field(label: string) {
    const find = () => shown((node) => node.type === 'TextInput' && computeAriaLabel(node) === label).at(-1);
    await this.until(() => find() !== undefined, `a field named "${label}"`);
    return find();
  }

  async fill(label: string, text: string) {
    await fireEventAsync.changeText(await this.field(label), text);
  }

  async valueOf(label: string) {
    return (await this.field(label)).props.value;
  }

  async setOnline(online: boolean) {
    device.setOnline(online);
  }
}
