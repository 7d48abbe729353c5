export * from './further-screens';
