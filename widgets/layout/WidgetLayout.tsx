import type { MessageView, WidgetView } from '../../types/widget';
import { createIconSvg } from './graphics';
import { isMediumWidth, WIDGET_PADDING, WIDGET_RADIUS } from './metrics';
import { PickerLayout } from './PickerLayout';
import { MediumSummaryLayout, SmallSummaryLayout } from './SummaryLayout';
import type { LayoutProps } from './types';

const MessageLayout = ({ view, width, height, colors, primitives }: LayoutProps<MessageView>) => {
  const { Box, Graphic, Label } = primitives;
  const icon =
    view.kind === 'confirmation'
      ? { svg: createIconSvg('check', colors.onAccent), backgroundColor: colors.accent }
      : { svg: createIconSvg('ring', colors.accent), backgroundColor: colors.accentTint };
  return (
    <Box width={width} height={height} justify="center" gap={4}>
      <Box width={40} height={40} radius={20} justify="center" backgroundColor={icon.backgroundColor}>
        <Graphic svg={icon.svg} size={22} />
      </Box>
      <Label text={view.title} size={15} color={colors.text} isBold isCentered maxLines={2} />
      {view.detail ? (
        <Label text={view.detail} size={12} color={colors.secondaryText} isCentered maxLines={2} />
      ) : null}
    </Box>
  );
};

const ContentLayout = ({ view, ...props }: LayoutProps<WidgetView>) => {
  if (view.kind === 'picker') return <PickerLayout view={view} {...props} />;
  if (view.kind !== 'summary') return <MessageLayout view={view} {...props} />;
  const SummaryLayout = isMediumWidth(props.width) ? MediumSummaryLayout : SmallSummaryLayout;
  return <SummaryLayout view={view} {...props} />;
};

/** The home screen widget. Its width selects the small or the medium arrangement. */
export const WidgetLayout = ({ width, height, ...props }: LayoutProps<WidgetView>) => {
  const { Box } = props.primitives;
  return (
    <Box
      width={width}
      height={height}
      padding={WIDGET_PADDING}
      radius={WIDGET_RADIUS}
      backgroundColor={props.colors.background}
    >
      <ContentLayout {...props} width={width - 2 * WIDGET_PADDING} height={height - 2 * WIDGET_PADDING} />
    </Box>
  );
};

/** The text of the widget for a screen reader, without its buttons. */
export const getSpokenViewText = (view: WidgetView): string => {
  if (view.kind === 'picker') return view.labels[view.levelType];
  if (view.kind !== 'summary') return [view.title, view.detail].filter(Boolean).join(', ');
  const { title, detail } = view.dueItem ?? view.snapshot;
  return [view.snapshot.ring.accessibilityLabel, title, detail].filter(Boolean).join(', ');
};
