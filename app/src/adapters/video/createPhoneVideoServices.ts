import type { VideoServices } from '../../services/VideoServices';
import { blobUtilVideoFiles } from './blobUtilVideoFiles';
import { NativePlayerView } from './NativePlayerView';
import { createVisionCamera } from './visionCamera';

export function createPhoneVideoServices(): VideoServices {
  return { camera: createVisionCamera(), files: blobUtilVideoFiles, PlayerView: NativePlayerView };
}
