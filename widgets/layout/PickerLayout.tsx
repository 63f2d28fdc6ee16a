import type { JSX } from 'react';
import type { PickerView, WidgetPress } from '../../types/widget';
import { createFaceSvg, createIconSvg } from './graphics';
import { isMediumWidth, TILE_RADIUS } from './metrics';
import type { LayoutProps } from './types';

type Cell = { press: WidgetPress; accessibilityLabel: string; content: JSX.Element };

const CELL_GAP = 4;
const TITLE_HEIGHT = 26;
/** The levels and the close button fill the grid exactly. */
const COLUMN_COUNTS = { mood: { small: 3, medium: 6 }, pain: { small: 4, medium: 6 } };

const listCells = ({
  view,
  colors,
  primitives: { Box, Graphic, Label },
}: LayoutProps<PickerView>): Cell[] => {
  const { datasetId, labels, levelType } = view;
  const moodCells = labels.moodLevels.map<Cell>((name, index) => ({
    press: { type: 'mood', datasetId, value: index + 1 },
    accessibilityLabel: name,
    content: (
      <Box gap={4}>
        <Graphic svg={createFaceSvg(index + 1, colors.accent)} size={26} />
        <Label text={name} size={11} color={colors.text} />
      </Box>
    ),
  }));
  const painCells = labels.painLevels.map<Cell>((name, value) => ({
    press: { type: 'pain', datasetId, value },
    accessibilityLabel: name,
    content: <Label text={String(value)} size={16} color={colors.accent} isBold />,
  }));
  const closeCell: Cell = {
    press: { type: 'closePicker' },
    accessibilityLabel: labels.close,
    content: <Graphic svg={createIconSvg('close', colors.secondaryText)} size={18} />,
  };
  // Close lies over the summary's ring, so a double tap on it cannot reach Done.
  return [closeCell, ...(levelType === 'mood' ? moodCells : painCells)];
};

export const PickerLayout = (props: LayoutProps<PickerView>) => {
  const { view, width, height, colors, primitives } = props;
  const { Box, Label } = primitives;
  const isMedium = isMediumWidth(width);
  const cells = listCells(props);
  const columnCount = COLUMN_COUNTS[view.levelType][isMedium ? 'medium' : 'small'];
  const rows = Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const gridHeight = isMedium ? height - TITLE_HEIGHT - CELL_GAP : height;
  const cellWidth = (width + CELL_GAP) / columnCount - CELL_GAP;
  const cellHeight = (gridHeight + CELL_GAP) / rows.length - CELL_GAP;

  return (
    <Box gap={CELL_GAP}>
      {isMedium ? (
        <Box height={TITLE_HEIGHT}>
          <Label text={view.labels[view.levelType]} size={15} color={colors.text} isBold />
        </Box>
      ) : null}
      {rows.map((row, rowIndex) => (
        <Box key={rowIndex} isRow gap={CELL_GAP}>
          {row.map(({ press, accessibilityLabel, content }) => (
            <Box
              key={accessibilityLabel}
              width={cellWidth}
              height={cellHeight}
              justify="center"
              radius={TILE_RADIUS}
              backgroundColor={press.type === 'closePicker' ? colors.panel : colors.accentTint}
              press={press}
              accessibilityLabel={accessibilityLabel}
            >
              {content}
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
};
