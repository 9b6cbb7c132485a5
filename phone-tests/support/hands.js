/** What a person sees and does. Controls are found by role and name, as a screen reader finds them. */
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { PASSWORD } from '../../server/testing/apiClient.js';

export const see = async (text) => (await screen.findAllByText(text))[0];
export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

/** The last is the one on top. */
export const control = async (name, role = 'button', state = {}) =>
  (await screen.findAllByRole(role, { name, ...state })).at(-1);

/** Taps the control once it is there and enabled. */
export async function tap(name, role = 'button') {
  fireEvent.press(await control(name, role, { disabled: false }));
}

export const openTab = (label) => tap(new RegExp(`^${label}`), 'tab');

export async function fill(values, group) {
  const scope = group ? within(await screen.findByLabelText(group)) : screen;
  for (const [label, text] of Object.entries(values)) {
    const field = await waitFor(() => {
      const found = scope.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');
      expect(found).toBeDefined();
      return found;
    });
    fireEvent.changeText(field, text);
  }
}

export async function signIn({ user }) {
  await fill({ Email: user.email, Password: PASSWORD });
  await tap('Sign in');
  await waitFor(() => expect(screen.queryAllByLabelText('Password')).toHaveLength(0));
}

export async function pullToRefresh() {
  const list = screen.root.findAll(({ props }) => props.refreshControl).at(-1);
  await act(async () => void list.props.refreshControl.props.onRefresh());
}

/** Waits until `read` gives what is expected. */
export const eventually = (read, expected) =>
  waitFor(async () => expect(await read()).toEqual(expected));

/** A row of the totals, such as "Shipping". */
export const expectAmount = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveTextContent(text, { exact: false }));

export const expectQty = (title, qty) =>
  waitFor(() => within(screen.getByLabelText(`quantity of ${title}`)).getByText(String(qty)));

/** On a product's page. */
export async function addToCartByHand(qty = 1) {
  for (let more = 1; more < qty; more += 1) await tap('Increase quantity');
  await tap('Add to cart');
}
