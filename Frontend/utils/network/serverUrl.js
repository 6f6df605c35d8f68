const setting = process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:4000';

export const SERVER_URL = setting.trim().replace(/\/+$/, '');
