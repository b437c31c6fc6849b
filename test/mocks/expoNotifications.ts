export const dismissNotificationAsync = jest.fn(async () => {});
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const scheduleNotificationAsync = jest.fn(async () => 'id');
export const setNotificationHandler = jest.fn();
