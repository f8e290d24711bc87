// Each function draws around the canvas origin, with segment 0 centered at the top.
import { BlendMode, BlurStyle, Skia } from '@shopify/react-native-skia';

import { getSegmentDegrees } from '../../domain/spin';
import { FACE_RADIUS, PEG_RADIUS } from '../../domain/wheelGeometry';

const TOP_DEGREES = -90;
// Keeps a segment distinct from a surface of the same color.
const OUTLINE_COLOR = '#9AA0AE66';

export function createPaint(color) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

function createErasePaint() {
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.Clear);
  return paint;
}

/** Returns the angle, clockwise from the x axis, at which the segment `index` starts. */
function getBoundaryDegrees(index, optionCount) {
  return TOP_DEGREES + (index - 0.5) * getSegmentDegrees(optionCount);
}

function listBoundaryPoints(optionCount, radius) {
  return Array.from({ length: optionCount }, (_, index) => {
    const radians = (getBoundaryDegrees(index, optionCount) * Math.PI) / 180;
    return { x: radius * Math.cos(radians), y: radius * Math.sin(radians) };
  });
}

function drawSector(canvas, { radius, firstIndex, segmentCount, optionCount, color }) {
  canvas.drawArc(
    Skia.XYWHRect(-radius, -radius, 2 * radius, 2 * radius),
    getBoundaryDegrees(firstIndex, optionCount),
    segmentCount * getSegmentDegrees(optionCount),
    true,
    createPaint(color),
  );
}

function drawSegments(canvas, radius, colors) {
  colors.forEach((color, firstIndex) => {
    drawSector(canvas, { radius, firstIndex, segmentCount: 1, optionCount: colors.length, color });
  });
}

function drawCenterHighlight(canvas, radius) {
  const paint = createPaint('#FFFFFF47');
  paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, radius / 2, true));
  canvas.drawCircle(0, 0, radius, paint);
}

// Separators are transparent, so a drawing does not depend on the tinted surface behind it.
function eraseSeparators(canvas, radius, optionCount, strokeWidth) {
  const paint = createErasePaint();
  paint.setStrokeWidth(strokeWidth);
  for (const { x, y } of listBoundaryPoints(optionCount, radius + 1)) {
    canvas.drawLine(0, 0, x, y, paint);
  }
}

export function drawWheelFace(canvas, { radius, colors }) {
  const faceRadius = radius * FACE_RADIUS;
  canvas.drawCircle(0, 0, faceRadius + 1, createPaint(OUTLINE_COLOR));
  drawSegments(canvas, faceRadius, colors);
  drawCenterHighlight(canvas, radius * 0.3);
  eraseSeparators(canvas, faceRadius, colors.length, Math.max(1.5, radius * 0.014));
  const pegPaint = createPaint('#9AA0AE');
  for (const { x, y } of listBoundaryPoints(colors.length, radius * PEG_RADIUS)) {
    canvas.drawCircle(x, y, radius * 0.015, pegPaint);
  }
}

export function drawThumbnail(canvas, { radius, colors }) {
  canvas.drawCircle(0, 0, radius, createPaint(OUTLINE_COLOR));
  drawSegments(canvas, radius - 1.5, colors);
  eraseSeparators(canvas, radius, colors.length, Math.max(2, radius * 0.04));
  canvas.drawCircle(0, 0, radius * 0.26, createErasePaint());
}

/** Covers every segment except segment 0. */
export function drawFadeMask(canvas, { radius, optionCount, color }) {
  drawSector(canvas, {
    radius: radius * FACE_RADIUS + 0.5,
    firstIndex: 1,
    segmentCount: optionCount - 1,
    optionCount,
    color,
  });
}
