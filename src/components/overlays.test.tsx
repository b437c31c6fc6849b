import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ActionMenu } from './ActionMenu';
import { PromptDialog } from './PromptDialog';

jest.useFakeTimers();

function renderOverlay(overlay: ReactNode) {
  const insets = { top: 0, right: 0, bottom: 0, left: 0 };
  render(<SafeAreaInsetsContext value={insets}>{overlay}</SafeAreaInsetsContext>);
}

describe('ActionMenu', () => {
  function renderMenu() {
    const events: string[] = [];
    const items = [{ title: 'Rename', onPress: () => events.push('rename') }];
    renderOverlay(<ActionMenu title="Hook" items={items} onClose={() => events.push('close')} />);
    return events;
  }

  it('closes before it runs an item, so that the item can open another overlay', () => {
    const events = renderMenu();
    fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
    expect(events).toEqual(['close', 'rename']);
  });

  it('closes without running an item on "Close"', async () => {
    const events = renderMenu();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await waitFor(() => expect(events).toEqual(['close']));
  });
});

describe('PromptDialog', () => {
  function submitText(text: string) {
    const onSubmit = jest.fn();
    renderOverlay(
      <PromptDialog
        title="Rename"
        fieldLabel="Name"
        confirmLabel="Save"
        onSubmit={onSubmit}
        onClose={jest.fn()}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    return onSubmit;
  }

  it('submits the trimmed text on the return key', () => {
    expect(submitText('  Hook ')).toHaveBeenCalledWith('Hook');
  });

  it('refuses blank text', () => {
    expect(submitText('  ')).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});
