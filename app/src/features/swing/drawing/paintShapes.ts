// Each Skia object costs a native allocation and a JavaScript wrapper. One paint, matrix and path
// builder serve all shapes, and every other object is disposed as soon as it is recorded.
import {
  BlendMode,
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkColor,
  type SkMatrix,
  type SkPaint,
  type SkPathBuilder,
  type SkShader,
} from '@shopify/react-native-skia';
import type { CircleShape, Gradient, MeshShape, PathShape, Shape, ShapeStyle } from './shapes';

const ORIGIN = { x: 0, y: 0 };
const LINEAR_START = { x: -1, y: 0 };
const LINEAR_END = { x: 1, y: 0 };

interface PaintContext {
  canvas: SkCanvas;
  /** The state to which `paint` returns before each shape. */
  basePaint: SkPaint;
  paint: SkPaint;
  matrix: SkMatrix;
  pathBuilder: SkPathBuilder;
  colorCache: Record<string, SkColor | undefined>;
}

function getColor({ colorCache }: PaintContext, color: string): SkColor {
  'worklet';
  return (colorCache[color] ??= Skia.Color(color));
}

function createShader(context: PaintContext, gradient: Gradient): SkShader {
  'worklet';
  const { focus, offsets } = gradient;
  const colors = gradient.colors.map((color) => getColor(context, color));
  const matrix = context.matrix.identity().concat(gradient.matrix);
  return focus
    ? Skia.Shader.MakeTwoPointConicalGradient(
        focus,
        0,
        ORIGIN,
        1,
        colors,
        offsets,
        TileMode.Clamp,
        matrix,
      )
    : Skia.Shader.MakeLinearGradient(
        LINEAR_START,
        LINEAR_END,
        colors,
        offsets,
        TileMode.Clamp,
        matrix,
      );
}

function configurePaint(
  context: PaintContext,
  { fill, strokeWidth, opacity, blurSigma, dashIntervals }: ShapeStyle,
): void {
  'worklet';
  const { paint, basePaint } = context;
  paint.assign(basePaint);
  if (typeof fill === 'string') {
    paint.setColor(getColor(context, fill));
  } else {
    const shader = createShader(context, fill);
    paint.setShader(shader);
    shader.dispose();
  }
  if (opacity !== undefined) paint.setAlphaf(opacity);
  if (strokeWidth) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
  }
  if (blurSigma) {
    const blur = Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true);
    paint.setMaskFilter(blur);
    blur.dispose();
  }
  if (dashIntervals) {
    const dash = Skia.PathEffect.MakeDash(dashIntervals, 0);
    paint.setPathEffect(dash);
    dash.dispose();
  }
}

function paintOutline(context: PaintContext, shape: PathShape | CircleShape): void {
  'worklet';
  const { canvas, paint, pathBuilder } = context;
  configurePaint(context, shape);
  if (shape.kind === 'circle') {
    canvas.drawCircle(shape.center.x, shape.center.y, shape.radius, paint);
  } else {
    for (const contour of shape.contours) {
      if (contour.length > 1) pathBuilder.addPoly(contour, false);
    }
    // Skia would otherwise keep each frame's blurred mask in its GPU cache, and never reuse it.
    if (shape.blurSigma) pathBuilder.setIsVolatile(true);
    const path = pathBuilder.detach();
    canvas.drawPath(path, paint);
    path.dispose();
  }
}

/** Returns two triangles for each cell of a row-major grid. */
function getTriangleIndices(rowCount: number, columnCount: number): number[] {
  'worklet';
  const indices: number[] = [];
  for (let row = 1; row < rowCount; row++) {
    for (let column = 1; column < columnCount; column++) {
      const corner = row * columnCount + column;
      const above = corner - columnCount;
      indices.push(above - 1, above, corner, above - 1, corner, corner - 1);
    }
  }
  return indices;
}

function paintMesh(context: PaintContext, { rows }: MeshShape): void {
  'worklet';
  const points = rows.flat();
  const colors = points.map(({ color, opacity }) => {
    const rgba = getColor(context, color).slice();
    rgba[3] = opacity;
    return rgba;
  });
  const indices = getTriangleIndices(rows.length, rows[0].length);
  // The paint has no shader, so the texture coordinates are unused and `Dst` selects the vertex colours.
  const vertices = Skia.MakeVertices(VertexMode.Triangles, points, points, colors, indices);
  context.canvas.drawVertices(vertices, BlendMode.Dst, context.basePaint);
  vertices.dispose();
}

export function paintShapes(canvas: SkCanvas, shapes: Shape[]): void {
  'worklet';
  const basePaint = Skia.Paint();
  basePaint.setStrokeCap(StrokeCap.Round);
  basePaint.setStrokeJoin(StrokeJoin.Round);
  const paint = Skia.Paint();
  const matrix = Skia.Matrix();
  const pathBuilder = Skia.PathBuilder.Make();
  const context = { canvas, basePaint, paint, matrix, pathBuilder, colorCache: {} };
  for (const shape of shapes) {
    if (shape.kind === 'mesh') paintMesh(context, shape);
    else paintOutline(context, shape);
  }
  [basePaint, paint, matrix, pathBuilder].forEach((skiaObject) => skiaObject.dispose());
}
