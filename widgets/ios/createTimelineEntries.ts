import { CONFIRMATION_DURATION_MILLISECONDS, PICKER_DURATION_MILLISECONDS } from '../../constants/widgets';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '../../theme/colors';
import type { Snapshot, SnapshotDot, SnapshotLabels, SnapshotTimeline } from '../../types/snapshot';
import type { OpenPicker, QueueState } from '../../types/widget';
import { COLOR_NAME_BY_DOT } from '../dotColors';

const createPalette = (colors: Colors) => {
  const { background, panel, text, secondaryText, accent, accentTint, onAccent } = colors;
  const dots = Object.fromEntries(
    Object.entries(COLOR_NAME_BY_DOT).map(([dot, name]) => [dot, colors[name]]),
  );
  return {
    background,
    panel,
    text,
    secondaryText,
    accent,
    accentTint,
    onAccent,
    dots: dots as Record<SnapshotDot, string>,
  };
};

type Palette = ReturnType<typeof createPalette>;

/** The layout cannot import a constant, so its props carry them. */
export type IosWidgetProps = {
  datasetId: string;
  labels: SnapshotLabels;
  snapshot: Snapshot;
  palettes: { light: Palette; dark: Palette };
  confirmationDuration: number;
  pickerDuration: number;
  /** Stored by a button's handler. */
  picker?: OpenPicker;
  /** Added by WidgetBridge.swift for each render. */
  queue?: QueueState;
};

export const createTimelineEntries = ({ datasetId, labels, snapshots }: SnapshotTimeline) => {
  const constants = {
    palettes: { light: createPalette(LIGHT_COLORS), dark: createPalette(DARK_COLORS) },
    confirmationDuration: CONFIRMATION_DURATION_MILLISECONDS,
    pickerDuration: PICKER_DURATION_MILLISECONDS,
  };
  return snapshots.map((snapshot): { date: Date; props: IosWidgetProps } => ({
    date: new Date(snapshot.startsAt),
    props: { datasetId, labels, snapshot, ...constants },
  }));
};
