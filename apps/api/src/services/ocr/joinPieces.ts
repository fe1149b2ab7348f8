import { offsetIn, pointIn, type Box } from './geometry';

/** Joins boxes that overlap end to end. The detector breaks some lines mid-word, and each piece would be misread. */
export function joinPieces(boxes: readonly Box[]): Box[] {
  const lines: Box[] = [];
  // Longest first, so that a line takes its direction from its longest piece.
  for (let box of boxes.toSorted((a, b) => b.width - a.width)) {
    for (let index = lines.length - 1; index >= 0; index--) {
      if (!continues(lines[index], box)) continue;
      box = joined(lines[index], box);
      lines.splice(index, 1);
    }
    lines.push(box);
  }
  return lines;
}

function continues(line: Box, piece: Box): boolean {
  if (Math.abs(line.y - piece.y) > line.width + piece.width || Math.abs(line.angle - piece.angle) > 0.1) return false;
  const { along, across } = offsetIn(line, piece);
  const low = Math.min(line.height, piece.height);
  const overlap = (line.width + piece.width) / 2 - Math.abs(along);
  return overlap > 0.3 * low && Math.abs(across) < 0.25 * low && Math.max(line.height, piece.height) < 1.5 * low;
}

function joined(line: Box, piece: Box): Box {
  const { along, across } = offsetIn(line, piece);
  const [start, end] = [
    Math.min(-line.width / 2, along - piece.width / 2),
    Math.max(line.width / 2, along + piece.width / 2),
  ];
  const [top, bottom] = [
    Math.min(-line.height / 2, across - piece.height / 2),
    Math.max(line.height / 2, across + piece.height / 2),
  ];
  return {
    ...pointIn(line, (start + end) / 2, (top + bottom) / 2),
    width: end - start,
    height: bottom - top,
    angle: line.angle,
  };
}
