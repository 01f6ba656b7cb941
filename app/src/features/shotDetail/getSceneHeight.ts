const HEADER_HEIGHT = 56;
export const CONTROLS_HEIGHT = 134;
const TOOLBAR_HEIGHT = 49;
const MIN_SCENE_HEIGHT = 248;
/** One band of the parameter grid. Only its text grows with the font scale. */
const BAND = { textHeight: 54, comparisonTextHeight: 18, spacing: 10, minHeight: 72 };

interface SceneSpace {
  /** The window's height without its safe area insets. */
  safeHeight: number;
  fontScale: number;
  hasComparison: boolean;
}

/** Sizes the 3D scene so that the first screen ends under a whole band: the second if it fits, or else the first. */
export function getSceneHeight({ safeHeight, fontScale, hasComparison }: SceneSpace): number {
  const textHeight = BAND.textHeight + (hasComparison ? BAND.comparisonTextHeight : 0);
  const bandHeight = Math.max(BAND.minHeight, textHeight * fontScale + BAND.spacing);
  const freeHeight = safeHeight - HEADER_HEIGHT - CONTROLS_HEIGHT - TOOLBAR_HEIGHT;
  const bandCount = freeHeight - 2 * bandHeight >= MIN_SCENE_HEIGHT ? 2 : 1;
  return Math.max(MIN_SCENE_HEIGHT, Math.round(freeHeight - bandCount * bandHeight));
}
