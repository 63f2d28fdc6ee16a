import {
  Button,
  Circle,
  Gauge,
  HStack,
  Image,
  Spacer,
  Text,
  UnevenRoundedRectangle,
  VStack,
  ZStack,
  type ImageProps,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  buttonStyle,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  padding,
  privacySensitive,
  shapes,
  strokeBorder,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { LevelType, OpenPicker, WidgetTap } from '../../types/widget';
import type { IosWidgetProps } from './createTimelineEntries';

/** `tap` goes to the queue through WidgetBridge.swift. `picker` is stored in the entry's props. */
type PressResult = { tap?: WidgetTap; picker?: OpenPicker };

/**
 * Babel compiles this function to a string that the widget extension evaluates. It can use the imports above,
 * which are globals there, but no other outer name. Its helpers are therefore nested.
 */
export const RondelWidget = (props: IosWidgetProps, environment: WidgetEnvironment): JSX.Element => {
  'widget';
  // The props are empty until the app has run once.
  if (!props.snapshot)
    return <Image systemName="circle.dotted" modifiers={[containerBackground('transparent', 'widget')]} />;

  const { datasetId, labels, snapshot, picker, queue } = props;
  const family = environment.widgetFamily;
  const isMedium = family === 'systemMedium';
  const now = environment.date.getTime();
  const colors = environment.colorScheme === 'dark' ? props.palettes.dark : props.palettes.light;
  // A tinted home screen and the lock screen keep only the opacity of a color.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const translucentColor = '#FFFFFF33';
  const tileColor = isFullColor ? colors.accentTint : translucentColor;
  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity });
  const closedPicker: OpenPicker = { levelType: 'mood', openedAt: 0 };

  const dueItem = snapshot.items.find((item) => !queue?.completedOccurrenceIds.includes(item.occurrenceId));
  const summary = dueItem ?? snapshot;
  const isDone = !dueItem && snapshot.showsCheckmark;

  const renderText = (text: string, size: number, color: string, isBold = false, maxLines = 1) => (
    <Text
      modifiers={[
        font({ size, weight: isBold ? 'bold' : 'regular', design: 'rounded' }),
        foregroundStyle(isFullColor ? color : 'white'),
        lineLimit(maxLines),
        minimumScaleFactor(0.75),
      ]}
    >
      {text}
    </Text>
  );

  const renderIcon = (name: ImageProps['systemName'], size: number, color: string) => (
    <Image systemName={name} size={size} color={isFullColor ? color : 'white'} />
  );

  // `target` selects the handler in a later render. A Done of another occurrence has another target.
  const renderButton = (
    target: string,
    label: string,
    onPress: () => PressResult,
    content: JSX.Element,
    color = tileColor,
    radius = 12,
  ) => (
    <Button target={target} onPress={onPress} modifiers={[buttonStyle('plain'), accessibilityLabel(label)]}>
      <ZStack modifiers={[fill, background(color, shapes.roundedRectangle({ cornerRadius: radius }))]}>
        {content}
      </ZStack>
    </Button>
  );

  const renderDoneButton = (occurrenceId: string, caption: string) =>
    renderButton(
      `done:${occurrenceId}`,
      labels.done,
      () => ({ tap: { type: 'done', datasetId, occurrenceId } }),
      <HStack spacing={6}>
        {renderIcon('checkmark', 13, colors.onAccent)}
        <VStack alignment="leading" spacing={0}>
          {renderText(labels.done, 15, colors.onAccent, true)}
          {caption ? renderText(caption, 11, colors.onAccent) : null}
        </VStack>
      </HStack>,
      isFullColor ? colors.accent : translucentColor,
      22,
    );

  const renderLevelButton = (levelType: LevelType, hasText: boolean) =>
    renderButton(
      `open:${levelType}`,
      labels[levelType],
      () => ({ picker: { levelType, openedAt: Date.now() } }),
      <HStack spacing={6}>
        {renderIcon(levelType === 'mood' ? 'face.smiling' : 'bolt', 18, colors.accent)}
        {hasText ? renderText(labels[levelType], 13, colors.accent, true) : null}
      </HStack>,
    );

  const renderRing = (size: number) => {
    const { dots, caption, value } = snapshot.ring;
    const ringRadius = size * 0.44;
    const regularSize = Math.min(size * 0.08, (ringRadius * 4.6) / dots.length);
    const circles = dots.map((dot, index) => {
      const angle = (2 * Math.PI * (index + 0.5)) / dots.length;
      const dotSize = dot === 'current' ? size * 0.12 : regularSize / (dot === 'pause' ? 2 : 1);
      const color = dot === 'empty' && !isFullColor ? translucentColor : colors.dots[dot];
      return (
        <Circle
          key={index}
          modifiers={[
            foregroundStyle(dot === 'estimated' ? 'transparent' : color),
            frame({ width: dotSize, height: dotSize }),
            strokeBorder({
              color: dot === 'estimated' ? color : 'transparent',
              shape: 'circle',
              style: { lineWidth: 1 },
            }),
            offset({ x: ringRadius * Math.sin(angle), y: -ringRadius * Math.cos(angle) }),
          ]}
        />
      );
    });
    const spokenText = accessibilityLabel(snapshot.ring.accessibilityLabel);
    return (
      <ZStack
        modifiers={[
          frame({ width: size, height: size }),
          accessibilityElement('ignore'),
          spokenText,
          privacySensitive(),
        ]}
      >
        {circles}
        <VStack spacing={0}>
          {renderText(caption, Math.max(11, size * (value ? 0.1 : 0.14)), colors.secondaryText)}
          {value ? renderText(value, size * (value.length > 2 ? 0.22 : 0.29), colors.text, true) : null}
        </VStack>
      </ZStack>
    );
  };

  const renderFace = (level: number) => {
    const curvature = level - 3;
    const topRadius = curvature < 0 ? 6 : 1;
    const bottomRadius = curvature > 0 ? 6 : 1;
    const paint = foregroundStyle(colors.accent);
    const outline = strokeBorder({ color: colors.accent, shape: 'circle', style: { lineWidth: 2 } });
    return (
      <ZStack modifiers={[frame({ width: 24, height: 24 }), outline]}>
        <Circle modifiers={[paint, frame({ width: 3, height: 3 }), offset({ x: -3.5, y: -3 })]} />
        <Circle modifiers={[paint, frame({ width: 3, height: 3 }), offset({ x: 3.5, y: -3 })]} />
        <UnevenRoundedRectangle
          topLeadingRadius={topRadius}
          topTrailingRadius={topRadius}
          bottomLeadingRadius={bottomRadius}
          bottomTrailingRadius={bottomRadius}
          modifiers={[paint, frame({ width: 10, height: 2 + 1.5 * Math.abs(curvature) }), offset({ y: 4 })]}
        />
      </ZStack>
    );
  };

  const renderPicker = (levelType: LevelType) => {
    const isMood = levelType === 'mood';
    const cells = (isMood ? labels.moodLevels : labels.painLevels).map((name, index) => {
      const value = isMood ? index + 1 : index;
      const content = isMood ? (
        <VStack spacing={4}>
          {renderFace(value)}
          {renderText(name, 11, colors.text)}
        </VStack>
      ) : (
        renderText(String(value), 16, colors.accent, true)
      );
      const onPress = () => ({ tap: { type: levelType, datasetId, value }, picker: closedPicker });
      return renderButton(`${levelType}:${value}`, name, onPress, content);
    });
    const closeIcon = renderIcon('xmark', 14, colors.secondaryText);
    const closeColor = isFullColor ? colors.panel : translucentColor;
    // Close lies over the summary's ring, so a double tap on it cannot reach Done.
    cells.unshift(
      renderButton('close', labels.close, () => ({ picker: closedPicker }), closeIcon, closeColor),
    );

    const smallColumnCount = isMood ? 3 : 4;
    const columnCount = isMedium ? 6 : smallColumnCount;
    const rows = Array.from({ length: cells.length / columnCount }, (_, rowIndex) => (
      <HStack key={rowIndex} spacing={4}>
        {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
      </HStack>
    ));
    return (
      <VStack spacing={4}>
        {isMedium ? renderText(labels[levelType], 15, colors.text, true) : null}
        {rows}
      </VStack>
    );
  };

  const renderMessage = (iconName: ImageProps['systemName'], title: string, detail: string) => (
    <VStack spacing={4} modifiers={[multilineTextAlignment('center')]}>
      {renderIcon(iconName, 34, colors.accent)}
      {renderText(title, 15, colors.text, true, 2)}
      {detail ? renderText(detail, 12, colors.secondaryText, false, 2) : null}
    </VStack>
  );

  const renderTitle = (title: string, size: number, maxLines: number) => (
    <HStack spacing={4}>
      {isDone ? renderIcon('checkmark', size - 3, colors.accent) : null}
      {renderText(title, size, colors.text, true, maxLines)}
    </HStack>
  );

  const renderSmallSummary = () => (
    <VStack spacing={6}>
      <HStack spacing={0}>
        {renderRing(72)}
        <Spacer />
        <VStack spacing={6} modifiers={[frame({ width: 44 })]}>
          {renderLevelButton('mood', false)}
          {renderLevelButton('pain', false)}
        </VStack>
      </HStack>
      <ZStack modifiers={[frame({ height: 42 })]}>
        {dueItem
          ? renderDoneButton(dueItem.occurrenceId, dueItem.shortDetail)
          : renderTitle(snapshot.title, 14, 2)}
      </ZStack>
    </VStack>
  );

  const renderMediumSummary = () => (
    <HStack spacing={12}>
      {renderRing(104)}
      <VStack spacing={0} modifiers={[frame({ height: 112 })]}>
        <VStack
          alignment="leading"
          spacing={2}
          modifiers={[
            frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
            privacySensitive(),
          ]}
        >
          {renderTitle(summary.title, 17, 1)}
          {renderText(summary.detail, 13, colors.secondaryText, false, 2)}
        </VStack>
        <HStack spacing={6} modifiers={[frame({ height: 44 })]}>
          {dueItem ? renderDoneButton(dueItem.occurrenceId, '') : null}
          <HStack spacing={6} modifiers={dueItem ? [frame({ width: 88 })] : []}>
            {renderLevelButton('mood', !dueItem)}
            {renderLevelButton('pain', !dueItem)}
          </HStack>
        </HStack>
      </VStack>
    </HStack>
  );

  // Mirrors domain/widgets/resolveWidgetView.ts.
  const lastAction = queue?.lastAction;
  const isConfirming =
    !!lastAction && now >= lastAction.tappedAt && now < lastAction.tappedAt + props.confirmationDuration;

  const getConfirmation = () => {
    if (!lastAction || !('value' in lastAction)) return { title: labels.doneConfirmation, detail: '' };
    const { type, value } = lastAction;
    const levelName = type === 'mood' ? labels.moodLevels[value - 1] : labels.painLevels[value];
    return { title: labels.levelConfirmation, detail: levelName ?? '' };
  };

  const renderHomeScreen = () => {
    if (!snapshot.acceptsInput) return renderMessage('circle.dotted', snapshot.title, snapshot.detail);
    if (isConfirming)
      return renderMessage('checkmark.circle.fill', getConfirmation().title, getConfirmation().detail);
    if (picker && now < picker.openedAt + props.pickerDuration) return renderPicker(picker.levelType);
    return isMedium ? renderMediumSummary() : renderSmallSummary();
  };

  const renderGauge = () => {
    const { value, progress } = snapshot.ring;
    const symbolName = isDone ? 'checkmark' : 'circle.dotted';
    return (
      <ZStack modifiers={[accessibilityElement('ignore'), accessibilityLabel(value || snapshot.title)]}>
        <Gauge value={progress} modifiers={[gaugeStyle('circularCapacity')]} />
        {value && !isDone
          ? renderText(value, 20, colors.text, true)
          : renderIcon(symbolName, 18, colors.text)}
      </ZStack>
    );
  };

  // The lock screen names no method, whatever the style.
  const renderLockScreen = () => {
    const status = dueItem ? dueItem.shortDetail : snapshot.title;
    if (family === 'accessoryInline') return <Text>{status}</Text>;
    if (family === 'accessoryCircular') return renderGauge();
    return (
      <HStack spacing={6}>
        {renderGauge()}
        <VStack spacing={4} modifiers={[fill]}>
          {renderText(isConfirming ? getConfirmation().title : status, 14, colors.text, true, 2)}
          {dueItem && !isConfirming ? renderDoneButton(dueItem.occurrenceId, '') : null}
        </VStack>
      </HStack>
    );
  };

  return family.startsWith('accessory') ? (
    <ZStack modifiers={[containerBackground('transparent', 'widget')]}>{renderLockScreen()}</ZStack>
  ) : (
    <ZStack modifiers={[padding({ all: 12 }), fill, containerBackground(colors.background, 'widget')]}>
      {renderHomeScreen()}
    </ZStack>
  );
};
