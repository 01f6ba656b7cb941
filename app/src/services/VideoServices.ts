import type { ComponentType } from 'react';
import type { Camera } from './Camera';
import type { VideoFiles } from './VideoFiles';
import type { PlayerViewProps } from './VideoPlayer';

export interface VideoServices {
  camera: Camera;
  files: VideoFiles;
  PlayerView: ComponentType<PlayerViewProps>;
}
