import { render } from '@testing-library/react-native';
import { Camera, useVideoOutput, VisionCamera } from 'react-native-vision-camera';
import { createVisionCamera } from './visionCamera';

jest.mock('./blobUtilVideoFiles', () => ({ toAbsolutePath: (path) => `/documents/${path}` }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useVideoOutput: jest.fn(),
  VisionCamera: {
    requestCameraPermission: jest.fn(async () => false),
    requestMicrophonePermission: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

function startCamera(selectedFPS) {
  const recorder = { recordedDuration: 1.5, startRecording: jest.fn() };
  const nativeOutput = {
    setOutputSettings: jest.fn(),
    createRecorder: jest.fn(async () => recorder),
  };
  useVideoOutput.mockReturnValue(nativeOutput);
  const { CameraView } = createVisionCamera();
  const onReady = jest.fn();
  render(<CameraView position="back" hasAudio onReady={onReady} />);
  const [nativeProps] = Camera.mock.lastCall;
  nativeProps.onSessionConfigSelected({ selectedFPS });
  nativeProps.onStarted();
  return { output: onReady.mock.lastCall[0], nativeOutput, recorder };
}

test.each([
  [50, 50],
  [undefined, 30],
])('a selected frame rate of %s gives %d fps', (selectedFPS, expectedFps) => {
  expect(startCamera(selectedFPS).output.fps).toBe(expectedFps);
});

test('records H.264 to a bare path in the documents directory', async () => {
  const { output, nativeOutput } = startCamera(60);
  await output.startRecording('videos/a.mp4');
  expect(nativeOutput.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
  expect(nativeOutput.createRecorder.mock.lastCall[0].filePath).toBe('/documents/videos/a.mp4');
});

test('converts the recorded duration from seconds', async () => {
  const recording = await startCamera(60).output.startRecording('videos/a.mp4');
  expect(recording.getDurationMs()).toBe(1500);
});

test('reports an error that arrives before the start resolves', async () => {
  const { output, recorder } = startCamera(60);
  recorder.startRecording.mockImplementation(async (_, onError) => onError(new Error('-11818')));
  const recording = await output.startRecording('videos/a.mp4');
  expect(await recording.finished).toBe('failed');
});

test('a refused camera is not followed by a prompt for the microphone', async () => {
  await createVisionCamera().requestPermissions();
  expect(VisionCamera.requestMicrophonePermission).not.toHaveBeenCalled();
});

test('prompts once a launch', async () => {
  const camera = createVisionCamera();
  await camera.requestPermissions();
  await camera.requestPermissions();
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});
