import { TestEnvironment } from 'jest-environment-node';
import { type BuiltServer, startBuiltServer } from '../built-server';

/** React Native's test environment, with a real server for the file's tests. */
export default class PhoneEnvironment extends TestEnvironment {
  override customExportConditions = ['require', 'react-native'];
  private server?: BuiltServer;

  override async setup() {
    await super.setup();
    this.server = await startBuiltServer();
    this.global.testHost = { server: this.server, fetch };
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.server.url;
  }

  override async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
}
