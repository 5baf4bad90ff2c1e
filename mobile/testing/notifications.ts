const permission = async () => ({ granted: true, status: "granted", canAskAgain: true });

export const AndroidImportance = { DEFAULT: 5, HIGH: 6, MAX: 7 };

export const getPermissionsAsync = jest.fn(permission);
export const requestPermissionsAsync = jest.fn(permission);
export const setNotificationChannelAsync = jest.fn(async () => null);
export const scheduleNotificationAsync = jest.fn(async () => "scheduled");
export const useLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => {});
