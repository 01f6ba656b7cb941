import { render, screen } from '@testing-library/react-native';
import { Camera, useOrientation, useVideoOutput, VisionCamera } from 'react-native-vision-camera';
import { createVisionCamera } from './visionCamera';

jest.mock('./blobUtilVideoFiles', () => ({ toAbsolutePath: (path) => `/documents/${path}` }));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useOrientation: jest.fn(),
  useVideoOutput: jest.fn(),
  VisionCamera: {
    requestCameraPermission: jest.fn(async () => false),
    requestMicrophonePermission: jest.fn(),
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

function startCamera(selectedFPS) {
  const recorder = {
    recordedDuration: 1.5,
    startRecording: jest.fn(async () => {}),
    stopRecording: jest.fn(async () => {}),
  };
  const nativeOutput = {
    outputOrientation: 'up',
    setOutputSettings: jest.fn(),
    createRecorder: jest.fn(async () => recorder),
  };
  useVideoOutput.mockReturnValue(nativeOutput);
  const { CameraView } = createVisionCamera();
  const onReady = jest.fn();
  const onRotated = jest.fn();
  const createView = () => <CameraView position="back" onReady={onReady} onRotated={onRotated} />;
  useOrientation.mockReturnValue('up');
  render(createView());
  const [nativeProps] = Camera.mock.lastCall;
  nativeProps.onSessionConfigSelected({ selectedFPS });
  nativeProps.onStarted();

  function rotatePhone(orientation, durationMs) {
    nativeOutput.outputOrientation = orientation;
    useOrientation.mockReturnValue(orientation);
    screen.rerender(createView());
    jest.advanceTimersByTime(durationMs);
  }
  return { output: onReady.mock.lastCall[0], nativeOutput, recorder, onRotated, rotatePhone };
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

describe('a start that Android never settles', () => {
  const PENDING_PROMISE = new Promise(() => {});

  test('gives a finished recording when the camera has closed', async () => {
    const { output, recorder } = startCamera(60);
    recorder.startRecording.mockImplementation((onFinished) => {
      onFinished();
      return PENDING_PROMISE;
    });
    const recording = await output.startRecording('videos/a.mp4');
    expect(await recording.finished).toBe('completed');
  });

  test('is stopped after a timeout', async () => {
    const { output, recorder } = startCamera(60);
    recorder.startRecording.mockReturnValue(PENDING_PROMISE);
    const rejection = output.startRecording('videos/a.mp4').catch((error) => error);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(recorder.stopRecording).toHaveBeenCalled();
    expect(await rejection).toHaveProperty('name', 'TimeoutError');
  });
});

describe('a rotation during a recording', () => {
  let camera;

  beforeEach(() => {
    camera = startCamera(60);
    return camera.output.startRecording('videos/a.mp4');
  });

  test('is reported once the phone rests', () => {
    camera.rotatePhone('left', 2000);
    expect(camera.onRotated).toHaveBeenCalledTimes(1);
  });

  test('is ignored when the phone turns back', () => {
    camera.rotatePhone('left', 500);
    camera.rotatePhone('up', 5000);
    expect(camera.onRotated).not.toHaveBeenCalled();
  });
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
