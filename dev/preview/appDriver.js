// Operates the app through its accessible roles and labels, as a user would.

import { configure, fireEvent, screen, waitFor, within } from '@testing-library/dom';

// Without a short error, every failed poll would serialize the whole page.
configure({ asyncUtilTimeout: 90_000, getElementError: (message) => new Error(message.split('\n')[0]) });

function getAppQueries() {
  return within(screen.getByTestId('app-frame'));
}

async function findEnabledControl(name, role) {
  return waitFor(() => {
    // A sheet is the last thing in the frame, so its controls win over those that it covers.
    const control = getAppQueries().getAllByRole(role, { name }).at(-1);
    if (control.getAttribute('aria-disabled') === 'true') {
      throw new Error(`The ${role} "${name}" is disabled`);
    }
    return control;
  });
}

export const appDriver = {
  /** `name` is the control's whole label, or a regular expression. */
  async pressControl(name, role = 'button') {
    fireEvent.click(await findEnabledControl(name, role));
  },

  hasText(text) {
    return getAppQueries().queryAllByText(text).length > 0;
  },

  async findText(text) {
    return (await getAppQueries().findAllByText(text)).at(-1);
  },

  async findLabel(label) {
    return (await getAppQueries().findAllByLabelText(label)).at(-1);
  },

  async scrollToText(text) {
    (await appDriver.findText(text)).scrollIntoView({ block: 'center' });
  },

  waitUntil(predicate) {
    return waitFor(() => {
      if (!predicate()) throw new Error(`Timed out waiting for ${predicate}`);
    });
  },
};
