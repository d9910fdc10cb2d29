import type { ReminderResponse } from '../Notifications';
import { createReminderResponseSource } from './createReminderResponseSource';
import { buildReminderRequest } from './reminderRequest';

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const systemListeners = new Set<(response: unknown) => void>();

const REMINDER_REQUEST = buildReminderRequest({
  notificationId: 'reminder-task-1',
  taskId: 'task-1',
  title: 'Pay rent',
  body: 'Due at 17:00',
  fireAt: '2027-05-10T16:55:00.000Z',
});

beforeEach(() => {
  jest.resetAllMocks();
  systemListeners.clear();
  library.dismissNotificationAsync.mockResolvedValue(undefined);
  library.clearLastNotificationResponse.mockImplementation(() => setLastResponse(null));
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    systemListeners.add(listener);
    return { remove: () => systemListeners.delete(listener) };
  });
});

function buildResponse({
  actionIdentifier = library.DEFAULT_ACTION_IDENTIFIER,
  date = 1000,
  request = REMINDER_REQUEST,
} = {}) {
  return { actionIdentifier, notification: { date, request } };
}

function setLastResponse(response: unknown) {
  library.getLastNotificationResponse.mockReturnValue(response);
}

function emitResponse(response: unknown) {
  setLastResponse(response);
  systemListeners.forEach((listener) => listener(response));
}

function recordResponses() {
  const responses: ReminderResponse[] = [];
  const unsubscribe = createReminderResponseSource().subscribeToResponses((response) =>
    responses.push(response),
  );
  return { responses, unsubscribe };
}

it('reports a tap as open', () => {
  const { responses } = recordResponses();

  emitResponse(buildResponse());

  expect(responses).toMatchObject([{ taskId: 'task-1', action: 'open' }]);
});

it('reports the Done button as done', () => {
  const { responses } = recordResponses();

  emitResponse(buildResponse({ actionIdentifier: 'done' }));

  expect(responses).toMatchObject([{ taskId: 'task-1', action: 'done' }]);
});

it('dismisses the notification after its Done button', () => {
  recordResponses();

  emitResponse(buildResponse({ actionIdentifier: 'done' }));

  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('reminder-task-1');
});

it('delivers the response that launched the app', () => {
  setLastResponse(buildResponse());

  expect(recordResponses().responses).toMatchObject([{ taskId: 'task-1' }]);
});

it('delivers the launching response once when it also arrives as an event', () => {
  setLastResponse(buildResponse());
  const { responses } = recordResponses();

  emitResponse(buildResponse());

  expect(responses).toHaveLength(1);
});

it('delivers a response to a later notification of the same task', () => {
  const { responses } = recordResponses();

  emitResponse(buildResponse({ date: 1000 }));
  emitResponse(buildResponse({ date: 2000 }));

  expect(responses).toHaveLength(2);
});

it('does not repeat a response after a JavaScript reload', () => {
  recordResponses();
  emitResponse(buildResponse());

  const { responses: responsesAfterReload } = recordResponses();

  expect(responsesAfterReload).toEqual([]);
});

it('ignores a notification that is not a reminder', () => {
  const { responses } = recordResponses();

  emitResponse(buildResponse({ request: { identifier: 'other', content: {}, trigger: null } }));

  expect(responses).toEqual([]);
});

it('delivers nothing after unsubscribing', () => {
  const { responses, unsubscribe } = recordResponses();

  unsubscribe();
  emitResponse(buildResponse());

  expect(responses).toEqual([]);
});
