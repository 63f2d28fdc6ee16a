import type { LevelType, SummaryView } from '../../types/widget';
import { createFaceSvg, createIconSvg, createRingSvg } from './graphics';
import { BUTTON_HEIGHT, GAP, TILE_RADIUS } from './metrics';
import type { LayoutProps } from './types';

type Props = LayoutProps<SummaryView>;

const COLUMN_GAP = 12;
/** Room for Done in any language, beside the two level buttons. */
const MIN_COLUMN_WIDTH = 192;
const MAX_COLUMN_HEIGHT = 120;

const Ring = ({ view, width: size, colors, primitives: { Box, Graphic, Label, Overlay } }: Props) => {
  const { dots, caption, value } = view.snapshot.ring;
  return (
    <Overlay background={<Graphic svg={createRingSvg(dots, colors)} size={size} />}>
      <Box width={size} height={size} justify="center">
        <Label text={caption} size={Math.max(11, size * (value ? 0.1 : 0.14))} color={colors.secondaryText} />
        {value ? (
          <Label text={value} size={size * (value.length > 2 ? 0.22 : 0.29)} color={colors.text} isBold />
        ) : null}
      </Box>
    </Overlay>
  );
};

const LevelButton = ({
  levelType,
  hasText = false,
  ...props
}: Props & { levelType: LevelType; hasText?: boolean }) => {
  const { view, width, height, colors, primitives } = props;
  const { Box, Graphic, Label } = primitives;
  const svg = levelType === 'mood' ? createFaceSvg(4, colors.accent) : createIconSvg('bolt', colors.accent);
  return (
    <Box
      width={width}
      height={height}
      isRow
      justify="center"
      gap={GAP}
      radius={TILE_RADIUS}
      backgroundColor={colors.accentTint}
      press={{ type: 'openPicker', levelType }}
      accessibilityLabel={view.labels[levelType]}
    >
      <Graphic svg={svg} size={20} />
      {hasText ? <Label text={view.labels[levelType]} size={13} color={colors.accent} isBold /> : null}
    </Box>
  );
};

const DoneButton = ({
  occurrenceId,
  caption,
  ...props
}: Props & { occurrenceId: string; caption?: string }) => {
  const { view, width, height, colors, primitives } = props;
  const { Box, Graphic, Label } = primitives;
  return (
    <Box
      width={width}
      height={height}
      isRow
      justify="center"
      gap={GAP}
      radius={height / 2}
      backgroundColor={colors.accent}
      press={{ type: 'done', datasetId: view.datasetId, occurrenceId }}
      accessibilityLabel={view.labels.done}
    >
      <Graphic svg={createIconSvg('check', colors.onAccent)} size={16} />
      <Box isStartAligned>
        <Label text={view.labels.done} size={15} color={colors.onAccent} isBold />
        {caption ? <Label text={caption} size={11} color={colors.onAccent} /> : null}
      </Box>
    </Box>
  );
};

/** It names no method, whatever the style. */
export const SmallSummaryLayout = (props: Props) => {
  const { view, width, height, colors, primitives } = props;
  const { Box, Graphic, Label } = primitives;
  const { dueItem, snapshot } = view;
  const ringSize = Math.min(height - BUTTON_HEIGHT - GAP, width - BUTTON_HEIGHT - GAP);
  const buttonSize = { width: BUTTON_HEIGHT, height: (ringSize - GAP) / 2 };
  return (
    <Box width={width} height={height} justify="space-between">
      <Box width={width} isRow justify="space-between">
        <Ring {...props} width={ringSize} />
        <Box gap={GAP}>
          <LevelButton {...props} {...buttonSize} levelType="mood" />
          <LevelButton {...props} {...buttonSize} levelType="pain" />
        </Box>
      </Box>
      {dueItem ? (
        <DoneButton
          {...props}
          height={BUTTON_HEIGHT}
          occurrenceId={dueItem.occurrenceId}
          caption={dueItem.shortDetail}
        />
      ) : (
        <Box width={width} height={BUTTON_HEIGHT} isRow justify="center" gap={4}>
          {snapshot.showsCheckmark ? <Graphic svg={createIconSvg('check', colors.accent)} size={16} /> : null}
          <Label text={snapshot.title} size={14} color={colors.text} isBold isCentered maxLines={2} />
        </Box>
      )}
    </Box>
  );
};

export const MediumSummaryLayout = (props: Props) => {
  const { view, width, height, colors, primitives } = props;
  const { Box, Graphic, Label } = primitives;
  const { dueItem, snapshot } = view;
  const { title, detail } = dueItem ?? snapshot;
  const ringSize = Math.min(height, width * 0.37, width - MIN_COLUMN_WIDTH - COLUMN_GAP);
  const columnHeight = Math.min(height, MAX_COLUMN_HEIGHT);
  const columnWidth = width - ringSize - COLUMN_GAP;
  const levelButton = {
    width: dueItem ? BUTTON_HEIGHT : (columnWidth - GAP) / 2,
    height: BUTTON_HEIGHT,
    hasText: !dueItem,
  };
  return (
    <Box width={width} height={height} isRow gap={COLUMN_GAP}>
      <Ring {...props} width={ringSize} />
      <Box width={columnWidth} height={columnHeight} justify="space-between">
        <Box
          width={columnWidth}
          height={columnHeight - BUTTON_HEIGHT}
          justify="center"
          isStartAligned
          gap={2}
        >
          <Box isRow gap={4}>
            {!dueItem && snapshot.showsCheckmark ? (
              <Graphic svg={createIconSvg('check', colors.accent)} size={18} />
            ) : null}
            <Label text={title} size={17} color={colors.text} isBold />
          </Box>
          <Label text={detail} size={13} color={colors.secondaryText} maxLines={2} />
        </Box>
        <Box isRow gap={GAP}>
          {dueItem ? (
            <DoneButton
              {...props}
              width={columnWidth - 2 * (BUTTON_HEIGHT + GAP)}
              height={BUTTON_HEIGHT}
              occurrenceId={dueItem.occurrenceId}
            />
          ) : null}
          <LevelButton {...props} {...levelButton} levelType="mood" />
          <LevelButton {...props} {...levelButton} levelType="pain" />
        </Box>
      </Box>
    </Box>
  );
};
