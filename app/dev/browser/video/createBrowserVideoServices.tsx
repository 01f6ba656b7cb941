import type { Observable } from 'rxjs';
import type { VideoServices } from '../../../src/services/VideoServices';
import type { PlayedSwing } from '../../sensor/FakeSensor';
import { FakeCamera } from '../../video/FakeCamera';
import { BrowserVideoFiles } from './BrowserVideoFiles';
import { startEncoding } from './encodeVideo';
import { HtmlPlayerView } from './HtmlPlayerView';
import { NetPreview } from './NetPreview';
import { SwingHistory } from './SwingHistory';

interface BrowserVideoServices extends VideoServices {
  camera: FakeCamera;
  files: BrowserVideoFiles;
}

/** The camera films the simulated batter playing `swings`. Each `phoneName` has files of its own. */
export function createBrowserVideoServices(
  phoneName: string,
  swings: Observable<PlayedSwing>,
): BrowserVideoServices {
  const files = new BrowserVideoFiles(phoneName);
  const history = new SwingHistory(swings);
  const camera = new FakeCamera({
    Preview: (props) => <NetPreview history={history} {...props} />,
    openFile: (localPath, position, firstFrameAt) =>
      startEncoding({
        history,
        position,
        firstFrameAt,
        saveFile: (file) => files.writeFile(localPath, file),
      }),
  });
  return { camera, files, PlayerView: HtmlPlayerView };
}
