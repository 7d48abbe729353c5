import { router } from 'expo-router';

export const dropFragment = (): void => router.setParams({ '#': undefined });
