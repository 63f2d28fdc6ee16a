import type { Box, TextPage } from '../../../types/scan';

const CHARACTER_WIDTH = 6;
const TEXT_HEIGHT = 10;
const LINE_PITCH = 14;

const rotateBox = ({ x, y, width, height }: Box, degrees: number): Box => {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  const rotatedWidth = width * Math.abs(cos) + height * Math.abs(sin);
  const rotatedHeight = width * Math.abs(sin) + height * Math.abs(cos);
  return {
    x: centerX * cos - centerY * sin - rotatedWidth / 2,
    y: centerX * sin + centerY * cos - rotatedHeight / 2,
    width: rotatedWidth,
    height: rotatedHeight,
  };
};

/** Lays out monospaced text as a recognizer reports it: one line for each run, one box for each word. */
export const createTextPage = (text: string, rotationDegrees = 0): TextPage => {
  const printedLines = text.split('\n');
  const lines = printedLines.flatMap((printedLine, lineIndex) =>
    [...printedLine.matchAll(/\S+(?: \S+)*/g)].map((run) =>
      [...run[0].matchAll(/\S+/g)].map((word) => {
        const x = (run.index + word.index) * CHARACTER_WIDTH;
        const width = word[0].length * CHARACTER_WIDTH;
        const box = { x, y: lineIndex * LINE_PITCH, width, height: TEXT_HEIGHT };
        return { text: word[0], box: rotateBox(box, rotationDegrees) };
      }),
    ),
  );
  return { width: 600, height: printedLines.length * LINE_PITCH, lines };
};
