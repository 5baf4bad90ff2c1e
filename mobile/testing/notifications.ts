const permission = async () => ({ granted: true, status: "granted", canAskAgain: true });

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: "date", TIME_INTERVAL: "timeInterval" };

export const getPermissionsAsync = jest.fn(permission);
export const requestPermissionsAsync = jest.fn(permission);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn(async () => "scheduled");
export const getAllScheduledNotificationsAsync = jest.fn(async () => []);
export const cancelScheduledNotificationAsync = jest.fn(async () => {});
export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {});
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const useLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => {});
