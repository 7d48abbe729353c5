export * from './command';
export * from './entity';
export * from './field';
export * from './refusal';
export * from './transaction';
