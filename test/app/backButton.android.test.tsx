import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import {advanceTime, renderScreen} from './support/renderScreen';

async function pressSystemBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('pops one level', async () => {
  await renderScreen('/category/sorting');
  fireEvent.press(screen.getByText('Sortowanie bąbelkowe'));
  await screen.findByText('Spis treści');
  await pressSystemBack();
  expect(screen.getByText('Metody szybkie')).toBeOnTheScreen();
});

test('goes from another tab to Home', async () => {
  await renderScreen('/history');
  await pressSystemBack();
  expect(screen.getByRole('tab', {name: 'Start'})).toBeSelected();
});

test('exits the app on Home', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderScreen('/');
  await pressSystemBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('asks before dropping a typed note', async () => {
  await renderScreen('/article/dfs?opensNote=true');
  fireEvent.changeText(screen.getByLabelText('Treść notatki'), 'szkic');
  await pressSystemBack();
  expect(screen.getByText('Odrzucić zmiany?')).toBeOnTheScreen();
});
