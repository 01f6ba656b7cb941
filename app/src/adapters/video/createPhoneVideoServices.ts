import type { VideoServices } from '../../services/VideoServices';
import { blobUtilVideoFiles } from './blobUtilVideoFiles';
import { NativePlayerView } from './NativePlayerView';
import { visionCamera } from './visionCamera';

export function createPhoneVideoServices(): VideoServices {
  return { camera: visionCamera, files: blobUtilVideoFiles, PlayerView: NativePlayerView };
}
