// The simulated notification tray. The app's tab and the simulator's tab share it through the browser.
const MESSAGES_KEY = 'tray/messages';
const PRESSED_KEY = 'tray/pressed';
const MAX_MESSAGE_COUNT = 20;

export const TEST_PUSH_CHANNEL = 'test-push';

export const listTrayMessages = () => JSON.parse(localStorage.getItem(MESSAGES_KEY)) ?? [];

export const setTrayMessages = (messages) =>
    localStorage.setItem(MESSAGES_KEY, JSON.stringify(messages.slice(0, MAX_MESSAGE_COUNT)));

/** Records a tap, which the app takes at once or at its next start. */
export const pressTrayMessage = (index) => {
    const messages = listTrayMessages();
    localStorage.setItem(PRESSED_KEY, JSON.stringify(messages.splice(index, 1)[0]));
    setTrayMessages(messages);
};

export const takePressedMessage = () => {
    const message = JSON.parse(localStorage.getItem(PRESSED_KEY));
    if (message) {
        localStorage.removeItem(PRESSED_KEY);
    }
    return message;
};
