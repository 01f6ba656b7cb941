// The outer page of the preview: the app in a phone-sized frame, beside the simulator panel.
import { createRoot } from 'react-dom/client';
import { SimulatorPanel } from '../SimulatorPanel';

const phoneFrame = document.querySelector('iframe') as HTMLIFrameElement;
const panelRoot = createRoot(document.getElementById('panel') as HTMLElement);

window.addEventListener('simulatorReady', () => {
  panelRoot.render(
    <SimulatorPanel groups={(phoneFrame.contentWindow as Window).simulator.controlGroups} />,
  );
});
phoneFrame.src = `./phone.html${location.search}`;
