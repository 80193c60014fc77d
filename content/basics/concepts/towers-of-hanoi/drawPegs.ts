import {
  drawLine,
  drawText,
  drawTextBox,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';
import {PEG_NAMES, type Pegs} from './algorithm';

const MIN_DISK_WIDTH = 20;
const PEG_GAP = 4;
const PEG_OVERHANG = 6;

interface PegOptions {
  width: number;
  diskHeight: number;
  getTone: (disk: number) => Tone;
}

export function drawPegs(
  pegs: Pegs,
  {width, diskHeight, getTone}: PegOptions,
): Drawing {
  const diskCount = Object.values(pegs).flat().length;
  const columnWidth = width / PEG_NAMES.length;
  const maxDiskWidth = columnWidth - PEG_GAP;
  const widthStep =
    (maxDiskWidth - MIN_DISK_WIDTH) / Math.max(diskCount - 1, 1);
  const baseY = diskCount * diskHeight + PEG_OVERHANG;

  function drawDisk(disk: number, level: number, centerX: number): Drawing {
    const diskWidth = maxDiskWidth - (diskCount - disk) * widthStep;
    const box = {
      x: centerX - diskWidth / 2,
      y: baseY - (level + 1) * diskHeight,
      width: diskWidth,
      height: diskHeight,
    };
    return drawTextBox(disk, box, {tone: getTone(disk), size: 12});
  }

  return overlay(
    drawLine({x: 0, y: baseY + 1}, {x: width, y: baseY + 1}, {strokeWidth: 2}),
    PEG_NAMES.map((name, column) => {
      const x = (column + 0.5) * columnWidth;
      const towerTop = baseY - pegs[name].length * diskHeight;
      return overlay(
        drawLine({x, y: 0}, {x, y: towerTop}, {strokeWidth: 2}),
        pegs[name].map((disk, level) => drawDisk(disk, level, x)),
        drawText(name, {x, y: baseY + 13}, {color: 'text-secondary'}),
      );
    }),
  );
}
