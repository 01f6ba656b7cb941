import Synthesizer from '@mhpdev/react-native-speech';
import { nativeSpeech } from './nativeSpeech';

jest.mock('@mhpdev/react-native-speech', () => ({ speak: jest.fn(async () => 'utterance-id') }));

test("an utterance leaves a recording camera's audio session unchanged", () => {
  nativeSpeech.speakText('Four.');

  expect(Synthesizer.speak).toHaveBeenCalledWith(
    'Four.',
    expect.objectContaining({ silentMode: 'obey', ducking: false }),
  );
});

test('a failure of the speech engine is logged', async () => {
  const logWarning = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('speech_error');
  Synthesizer.speak.mockReturnValueOnce(Promise.reject(error));

  nativeSpeech.speakText('Four.');
  await Promise.resolve();

  expect(logWarning).toHaveBeenCalledWith('Speech synthesis failed', error);
});
