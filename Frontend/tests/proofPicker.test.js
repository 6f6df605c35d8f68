import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import ProofField from '../Screens/Sharer/Children/ProofField';
import { renderScreen } from './support/render';

const MB = 1024 * 1024;
const JPEG = [0xff, 0xd8, 0xff, 0xe0];
const mockFiles = {
  'file:///small.jpg': { size: MB, head: JPEG },
  'file:///large.jpg': { size: 14 * MB, head: JPEG },
  'file:///shrunk.jpg': { size: MB, head: JPEG },
  'file:///heic-named.jpg': {
    size: MB,
    head: [0, 0, 0, 0x18, ...new TextEncoder().encode('ftyp')],
  },
};

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    const { size, head } = mockFiles[uri];
    return { size, open: () => ({ readBytes: () => Uint8Array.from(head), close() {} }) };
  },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const picked = (uri) => ({ canceled: false, assets: [{ uri }] });
const proofAt = (uri) => ({ uri, part: { uri, type: 'image/jpeg', name: 'proof' } });
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const onChange = jest.fn();

/** Makes the manipulator hold an image of this size. */
function holding(width, height) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///shrunk.jpg' }));
  const context = {
    renderAsync: async () => ({ width, height, saveAsync }),
    resize: jest.fn(() => context),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { ...context, saveAsync };
}

beforeEach(async () => {
  [onChange, getDocumentAsync, ImageManipulator.manipulate, ...Object.values(ImagePicker)].forEach(
    (mock) => mock.mockReset?.(),
  );
  await renderScreen(() => <ProofField value={null} onChange={onChange} />);
});

describe.each([
  ['Take a photo', 'requestCameraPermissionsAsync', 'launchCameraAsync', /camera is not allowed/],
  [
    'Choose a photo',
    'requestMediaLibraryPermissionsAsync',
    'launchImageLibraryAsync',
    /Photos are not allowed/,
  ],
])('%s', (button, ask, launch, explanation) => {
  test('asks only when pressed, and takes a small JPEG as it is', async () => {
    expect(ImagePicker[ask]).not.toHaveBeenCalled();
    ImagePicker[ask].mockResolvedValue({ granted: true });
    ImagePicker[launch].mockResolvedValue(picked('file:///small.jpg'));
    await press(button);
    expect(onChange).toHaveBeenCalledWith(proofAt('file:///small.jpg'));
  });

  test('when denied, explains and leaves a file to choose', async () => {
    ImagePicker[ask].mockResolvedValue({ granted: false, canAskAgain: false });
    await press(button);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(ImagePicker[launch]).not.toHaveBeenCalled();

    getDocumentAsync.mockResolvedValue(picked('file:///small.jpg'));
    await press('Choose a file');
    expect(onChange).toHaveBeenCalledWith(proofAt('file:///small.jpg'));
    expect(ImagePicker[ask]).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(explanation)).not.toBeOnTheScreen();
  });
});

test('a large photo is shrunk', async () => {
  const { resize } = holding(6000, 8000);
  getDocumentAsync.mockResolvedValue(picked('file:///large.jpg'));
  await press('Choose a file');
  expect(resize).toHaveBeenCalledWith({ width: 2598 });
  expect(onChange).toHaveBeenCalledWith(proofAt('file:///shrunk.jpg'));
});

test('HEIC becomes JPEG whatever its name, and is not enlarged', async () => {
  const { resize, saveAsync } = holding(1500, 2000);
  getDocumentAsync.mockResolvedValue(picked('file:///heic-named.jpg'));
  await press('Choose a file');
  expect(resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(onChange).toHaveBeenCalledWith(proofAt('file:///shrunk.jpg'));
});

test('cancelling says nothing, and a file that the phone cannot open says so', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Choose a file');
  expect(screen.queryByText(/could not be opened/)).not.toBeOnTheScreen();

  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error()) });
  getDocumentAsync.mockResolvedValue(picked('file:///heic-named.jpg'));
  await press('Choose a file');
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
