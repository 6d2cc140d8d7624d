import type { DocumentKind } from '@ponleu/rules';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { CameraFlow } from '@/components/kyc/camera-flow';
import { compressPhoto, PHOTO_BUDGET_BYTES } from '@/lib/kyc/compress-photo';
import { fakeFiles } from './support/fake-file-system';
import { renderInApp } from './support/render';

const mockGetPermission = jest.fn();
const mockSaveImage = jest.fn();
const mockReleaseImage = jest.fn();

jest.mock(
  'expo-file-system',
  () => jest.requireActual('./support/fake-file-system').fakeFileSystem,
);
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-router', () => ({}));
jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('expo-camera').CameraView,
  useCameraPermissions: jest.requireActual('expo-modules-core').createPermissionHook({
    getMethod: () => mockGetPermission(),
    requestMethod: () => mockGetPermission(),
  }),
}));
jest.mock('expo-image-manipulator', () => {
  const createContext = (size: object) => ({
    resize: createContext,
    release: jest.fn(),
    renderAsync: async () => ({
      ...size,
      release: mockReleaseImage,
      saveAsync: () => mockSaveImage(size),
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => createContext({ width: 3000, height: 4000 }) },
  };
});

const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync');
const onAccept = jest.fn();

function renderCamera(kind: DocumentKind = 'selfie') {
  renderInApp(<CameraFlow slot={{ kind, monthCovered: null }} onAccept={onAccept} />);
}

function getCameraProps() {
  return screen.UNSAFE_getByType(CameraView).props;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function startCamera(kind?: DocumentKind) {
  renderCamera(kind);
  await screen.findByText('Take photo');
  act(() => getCameraProps().onCameraReady());
}

beforeEach(() => {
  mockGetPermission.mockResolvedValue({ granted: true });
  mockSaveImage.mockResolvedValue({ base64: 'c2FtcGxl' });
  takePicture.mockImplementation(async () => {
    const uri = 'file:///cache/Camera/capture.jpg';
    fakeFiles.set(uri, 'original');
    return { uri, width: 3000, height: 4000, format: 'jpg' };
  });
});

describe('permission', () => {
  beforeEach(() => mockGetPermission.mockResolvedValue({ granted: false, canAskAgain: false }));

  test('a refusal links to the system settings', async () => {
    renderCamera();
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('a refusal clears on return from the settings', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    renderCamera();
    await screen.findByText('Allow the camera to continue');
    mockGetPermission.mockResolvedValue({ granted: true });
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));
    expect(screen.getByText('Take photo')).toBeOnTheScreen();
  });
});

describe('viewfinder', () => {
  test.each([
    ['selfie', 'front'],
    ['id_front', 'back'],
  ] as const)('%s uses the %s lens', async (kind, facing) => {
    await startCamera(kind);
    expect(getCameraProps().facing).toBe(facing);
  });

  test('the torch can be turned on', async () => {
    await startCamera('work_id');
    await pressButton('Turn the torch on');
    expect(getCameraProps().enableTorch).toBe(true);
  });

  test('the shutter waits for the camera', async () => {
    renderCamera();
    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('offline, the shutter is disabled and says why', async () => {
    await startCamera();
    act(() => onlineManager.setOnline(false));
    expect(screen.getByRole('button', { name: /Needs a connection/ })).toBeDisabled();
  });

  test('a camera that fails to start can be started again', async () => {
    await startCamera();
    act(() => getCameraProps().onMountError({ message: 'Camera is in use' }));
    await pressButton('Try again');
    expect(screen.getByText('Take photo')).toBeOnTheScreen();
  });

  test('a failed capture is reported', async () => {
    takePicture.mockRejectedValue(new Error('Out of memory'));
    await startCamera();
    await pressButton('Take photo');
    expect(await screen.findByText(/That photo did not work/)).toBeOnTheScreen();
  });
});

describe('preview', () => {
  beforeEach(async () => {
    await startCamera();
    await pressButton('Take photo');
    await screen.findByText('Use photo');
  });

  test('the compressed photo is passed on when it is accepted', async () => {
    await pressButton('Use photo');
    expect(onAccept.mock.calls).toEqual([['c2FtcGxl']]);
  });

  test('a discarded photo leaves no file', async () => {
    await pressButton('Retake');
    expect(fakeFiles.size).toBe(0);
  });

  test('a photo that cannot be saved stays on screen with advice', async () => {
    onAccept.mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await pressButton('Use photo');
    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use photo' })).toBeEnabled();
  });
});

describe('compression', () => {
  test('a photo over the budget is encoded again, smaller', async () => {
    mockSaveImage.mockResolvedValueOnce({ base64: 'A'.repeat(2 * PHOTO_BUDGET_BYTES) });
    expect(await compressPhoto('file:///capture.jpg', 'id_front')).toBe('c2FtcGxl');
    expect(mockSaveImage.mock.calls).toEqual([
      [{ width: 1200, height: 1600 }],
      [{ width: 1050, height: 1400 }],
    ]);
  });

  test('both bitmaps are released when encoding fails', async () => {
    mockSaveImage.mockRejectedValue(new Error('Write failed'));
    await expect(compressPhoto('file:///capture.jpg', 'statement')).rejects.toThrow('Write failed');
    expect(mockReleaseImage).toHaveBeenCalledTimes(2);
  });
});
