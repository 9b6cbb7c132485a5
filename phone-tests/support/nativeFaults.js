/** What a browser and Jest's renderer accept, and a phone rejects or mishandles. */
import { StyleSheet } from 'react-native';

const TEXT_HOSTS = ['Text', 'TextInput'];

/** React Native's `Role`. */
const ROLES =
  `alert alertdialog application article banner button cell checkbox columnheader combobox
  complementary contentinfo definition dialog directory document feed figure form grid group heading
  img link list listitem log main marquee math menu menubar menuitem meter navigation none note option
  presentation progressbar radio radiogroup region row rowgroup rowheader scrollbar searchbox separator
  slider spinbutton status summary switch tab table tablist tabpanel term timer toolbar tooltip tree
  treegrid treeitem`.split(/\s+/);

const CONTROLS = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const WEB_VALUES = /^(fixed|sticky|grid|block|inline.*|calc\(.*|[\d.]+(px|r?em|vh|vw))$/;

const isHost = (node) => typeof node.type === 'string';
const isControl = (node) => isHost(node) && CONTROLS.includes(node.props.role);
const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

/** Icons are letters from the private range of their font, which are not spoken. */
const nameOf = (node) =>
  labelOf(node) ??
  textOf(node)
    .replace(/[\ue000-\uf8ff]/g, '')
    .trim();

const ownText = (node) =>
  node.children.flatMap((child) => {
    if (typeof child === 'string') return child;
    return isHost(child) ? [] : ownText(child);
  });

function* faultsOf(node) {
  const { role, style } = node.props;
  if (!TEXT_HOSTS.includes(node.type)) {
    for (const text of ownText(node)) yield `"${text}" is outside a Text`;
  }
  if (role && !ROLES.includes(role)) yield `Phones have no role "${role}"`;
  for (const [name, value] of Object.entries(StyleSheet.flatten(style) ?? {})) {
    if (Number.isNaN(value) || (typeof value === 'string' && WEB_VALUES.test(value))) {
      yield `Phones have no style ${name}: ${value}`;
    }
  }
  if (node.type === 'TextInput' && !labelOf(node)) yield 'A field has no name';
  if (!isControl(node) || node.props['aria-hidden']) return;
  if (!nameOf(node)) yield `A ${role} has no name`;
  const outer = ancestorsOf(node).find((other) => isControl(other) || other.type === 'Modal');
  if (outer && isControl(outer)) yield `"${nameOf(outer)}" hides "${nameOf(node)}" from VoiceOver`;
}

/** @returns {string[]} */
export const nativeFaults = (root) => root.findAll(isHost).flatMap((node) => [...faultsOf(node)]);
