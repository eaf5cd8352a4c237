export * from './actions';
export * from './factories';
export * from './failures';
export * from './fakes';
export * from './renderApp';
export * from './scenarios';
