import { AppState, Platform } from 'react-native';

import { createAppActivity } from './appActivity';

function createActivityOn(platform, initialState = 'active') {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.addEventListener.mockClear();
  AppState.currentState = initialState;
  return createAppActivity();
}

function getHandlersByEvent() {
  return Object.fromEntries(AppState.addEventListener.mock.calls);
}

function changeAppState(state) {
  AppState.currentState = state;
  getHandlersByEvent().change(state);
}

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
  ['unknown', false],
])('in the AppState %s, isActive returns %s', (state, expected) => {
  expect(createActivityOn('ios', state).isActive()).toBe(expected);
});

test('a blur on Android makes the app inactive', () => {
  const activity = createActivityOn('android');

  getHandlersByEvent().blur();

  expect(activity.isActive()).toBe(false);
});

test('a focus after a blur makes the app active again', () => {
  const activity = createActivityOn('android');

  getHandlersByEvent().blur();
  getHandlersByEvent().focus();

  expect(activity.isActive()).toBe(true);
});

test('iOS has no subscription to focus events', () => {
  createActivityOn('ios');

  expect(Object.keys(getHandlersByEvent())).toEqual(['change']);
});

test('a background round trip on Android notifies once in each direction', () => {
  const activity = createActivityOn('android');
  const observedValues = [];
  activity.subscribe(() => observedValues.push(activity.isActive()));

  getHandlersByEvent().blur();
  changeAppState('background');
  changeAppState('active');
  getHandlersByEvent().focus();

  expect(observedValues).toEqual([false, true]);
});

test('an unsubscribed listener is not called', () => {
  const listener = jest.fn();
  const unsubscribe = createActivityOn('ios').subscribe(listener);

  unsubscribe();
  changeAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
