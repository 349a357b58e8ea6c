import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useSelectorInFocus } from '../../src/hooks/practice/useSelectorInFocus';

const Tabs = createBottomTabNavigator();
const EmptyScreen = () => null;

const renderCounter = () => {
  const store = configureStore({
    reducer: {
      count: (count = 0, { type }) =>
        type === 'increment' ? count + 1 : count,
    },
  });
  const navigation = createNavigationContainerRef();
  const renderedCounts = [];
  const CounterScreen = () => {
    renderedCounts.push(useSelectorInFocus(state => state.count));
    return null;
  };
  render(
    <Provider store={store}>
      <NavigationContainer ref={navigation}>
        <Tabs.Navigator>
          <Tabs.Screen name="Counter" component={CounterScreen} />
          <Tabs.Screen name="Empty" component={EmptyScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return {
    renderedCounts,
    incrementCount: () => act(() => store.dispatch({ type: 'increment' })),
    openScreen: name => act(() => navigation.navigate(name)),
  };
};

jest.useFakeTimers();

test('an update re-renders a focused screen', () => {
  const { renderedCounts, incrementCount } = renderCounter();

  incrementCount();

  expect(renderedCounts).toEqual([0, 1]);
});

test('a focus change without an update does not re-render', () => {
  const { renderedCounts, openScreen } = renderCounter();

  openScreen('Empty');
  openScreen('Counter');

  expect(renderedCounts).toEqual([0]);
});

test('updates to an unfocused screen render once, on focus', () => {
  const { renderedCounts, incrementCount, openScreen } = renderCounter();

  openScreen('Empty');
  incrementCount();
  incrementCount();
  openScreen('Counter');

  expect(renderedCounts).toEqual([0, 2]);
});
