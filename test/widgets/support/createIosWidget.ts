import { createTimelineEntries } from '../../../widgets/ios/createTimelineEntries';
import { listNodes, listTexts } from './treeQueries';

const getLabel = ({ props }) => props.modifiers.find(({ $type }) => $type === 'accessibilityLabel').label;

/**
 * One placed widget. The layout and its runtime are real. This function stands in for the Swift around them:
 * WidgetBridge.swift and the patched intent of expo-widgets.
 */
export const createIosWidget = (runtime, services, baseEnvironment = {}) => {
  let timeline;
  let entries;

  const getStoredEntry = (timestamp) => {
    if (timeline !== services.widgetHost.getTimeline()) {
      timeline = services.widgetHost.getTimeline();
      entries = createTimelineEntries(timeline);
    }
    return entries.findLast(({ date }) => date.getTime() <= timestamp);
  };

  const loadProps = async (entry) => {
    const actions = (await services.actionQueue.list()).map(({ content }) => content);
    const completedOccurrenceIds = actions
      .filter(({ type }) => type === 'done')
      .map(({ occurrenceId }) => occurrenceId);
    return { ...entry.props, queue: { completedOccurrenceIds, lastAction: actions.at(-1) } };
  };

  /** The returned frame keeps its buttons, as the picture on the home screen does until the next render. */
  const render = async () => {
    const timestamp = services.clock.getNow();
    const environment = { widgetFamily: 'systemMedium', colorScheme: 'light', ...baseEnvironment, timestamp };
    const entry = getStoredEntry(timestamp);
    const tree = runtime.render(await loadProps(entry), environment);
    const buttons = listNodes(tree).filter(({ type }) => type === 'Button');

    const press = async (label) => {
      const { target } = buttons.find((button) => getLabel(button) === label).props;
      const tappedAt = services.clock.getNow();
      runtime.setNow(tappedAt);
      const { tap, ...changedProps } =
        runtime.handlePress(await loadProps(entry), { ...environment, target }) ?? {};
      Object.assign(entry.props, changedProps);
      if (tap) await services.actionQueue.append({ ...tap, actionId: services.createId(), tappedAt });
    };
    return { tree, texts: listTexts(tree), buttonLabels: buttons.map(getLabel), press };
  };

  const press = async (...labels) => {
    for (const label of labels) await (await render()).press(label);
  };
  return { render, press };
};
