import { useEffect, useRef, type ReactNode } from 'react';
import type { PreviewProps } from '../../video/FakeCamera';
import { NetPainter } from './NetPainter';
import { HISTORY_DELAY_MS, type SwingHistory } from './SwingHistory';

const FRAME_INTERVAL_MS = 66;

interface NetPreviewProps extends PreviewProps {
  history: SwingHistory;
}

export function NetPreview({ history, position, resizeMode }: NetPreviewProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvasRef.current) return undefined;
    const painter = new NetPainter(canvasRef.current, position);
    const interval = setInterval(
      () => painter.paintFrame(history.getBatterState(Date.now() - HISTORY_DELAY_MS)),
      FRAME_INTERVAL_MS,
    );
    return () => {
      clearInterval(interval);
      painter.dispose();
    };
  }, [history, position]);

  return (
    <canvas
      ref={canvasRef}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: resizeMode }}
    />
  );
}
