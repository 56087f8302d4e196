import { hand } from './camera';
import { phoneFiles } from './files';

jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-camera', () => require('./camera').camera);
jest.mock('expo-document-picker', () => require('./camera').documentPicker);
jest.mock('expo-image-manipulator', () => require('./camera').imageManipulator);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({ resultCode: 0 })) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

beforeEach(() => {
  phoneFiles.wipe();
  hand.reset();
});
afterAll(phoneFiles.remove);
