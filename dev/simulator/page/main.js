import { getDeviceState, setDeviceState } from '../../standIns/deviceState.js';
import { listTrayMessages, pressTrayMessage, TEST_PUSH_CHANNEL } from '../../standIns/trayState.js';

const PUSH_POLL_INTERVAL_MS = 3000;

const getElement = (id) => document.getElementById(id);
const createElement = (tagName, textContent, onclick) =>
    Object.assign(document.createElement(tagName), { textContent, onclick });
const fetchJson = async (path) => (await fetch(path)).json();

const employeeSelect = getElement('employee');
const pushChannel = new BroadcastChannel(TEST_PUSH_CHANNEL);

const runAction = async (label) => {
    const response = await fetch('actions', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ label, employeeId: employeeSelect.value }),
    });
    getElement('result').textContent = await response.text();
};

const emitPush = () =>
    pushChannel.postMessage({
        title: 'Test push',
        body: employeeSelect.selectedOptions[0].text,
        targetType: 'employee',
        targetId: employeeSelect.value,
    });

const renderTray = () =>
    getElement('tray').replaceChildren(
        ...listTrayMessages().map(({ title, body }, index) =>
            createElement('button', `${title} — ${body}`, () => {
                pressTrayMessage(index);
                renderTray();
            }),
        ),
    );

const renderPushes = async (employees) => {
    const getName = (employeeId) => employees.find(({ id }) => id === employeeId)?.name ?? employeeId;
    const pushes = await fetchJson('pushes');
    getElement('pushes').replaceChildren(
        ...pushes.map(({ employeeId, title, status }) =>
            createElement('div', `To ${getName(employeeId)}: “${title}” (${status})`),
        ),
    );
};

for (const select of document.querySelectorAll('[data-device-state]')) {
    select.value = getDeviceState(select.id);
    select.addEventListener('change', () => setDeviceState(select.id, select.value));
}
window.addEventListener('storage', renderTray);
renderTray();

fetchJson('options').then(({ actionLabels, employees }) => {
    employees.sort((first, second) => first.name.localeCompare(second.name));
    employeeSelect.append(...employees.map(({ id, name }) => new Option(name, id)));
    getElement('actions').append(
        ...actionLabels.map((label) => createElement('button', label, () => runAction(label))),
    );
    getElement('emit-push').addEventListener('click', emitPush);
    renderPushes(employees);
    setInterval(() => renderPushes(employees), PUSH_POLL_INTERVAL_MS);
});
