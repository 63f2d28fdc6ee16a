import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

const IMPLICIT_ROLES = { TextInput: 'textbox', RNCSlider: 'slider' };

export type Control = {
  element: ReactTestInstance;
  role: string | undefined;
  name: string | undefined;
  state: { checked?: boolean; selected?: boolean };
  /** VoiceOver cannot reach a control inside an `accessible` element. */
  isNested: boolean;
};

export type VisibleContent = {
  /** The innermost focused route. The lock screen has none. */
  routeName: string | undefined;
  sheetTitle: string | undefined;
  controls: Control[];
  /** Each text, accessible name, hint and placeholder. */
  texts: string[];
};

const isHidden = ({ props }: ReactTestInstance) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  StyleSheet.flatten(props.style)?.display === 'none';

const getText = (node: ReactTestInstance | string): string =>
  typeof node === 'string' ? node : node.children.map(getText).join('');

/** Reads what a screen reader can reach in the mounted app. */
export const readVisibleContent = (): VisibleContent => {
  const content: VisibleContent = { routeName: undefined, sheetTitle: undefined, controls: [], texts: [] };

  const readHostElement = (element: ReactTestInstance, isNested: boolean) => {
    const { type, props } = element;
    const name = props['aria-label'] ?? props.accessibilityLabel;
    const role = props.role ?? props.accessibilityRole ?? IMPLICIT_ROLES[type];
    const text = type === 'Text' ? getText(element) : undefined;
    content.texts.push(...[text, name, props.accessibilityHint, props.placeholder].filter(Boolean));
    if (role === 'dialog') content.sheetTitle = name;
    if (props.onClick || props.onPress || type in IMPLICIT_ROLES)
      content.controls.push({ element, role, name, state: props.accessibilityState ?? {}, isNested });
  };

  const visitNode = (node: ReactTestInstance | string, isNested: boolean) => {
    if (typeof node === 'string') return;
    const isHost = typeof node.type === 'string';
    if (isHost && isHidden(node)) return;
    if (isHost) readHostElement(node, isNested);
    if (node.props.route && node.props.navigation?.isFocused()) content.routeName = node.props.route.name;
    for (const child of node.children)
      visitNode(child, isNested || (isHost && node.props.accessible === true));
  };

  visitNode(screen.UNSAFE_root, false);
  return content;
};
