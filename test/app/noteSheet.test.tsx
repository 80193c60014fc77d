import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {advanceTime, FRAME, renderScreen} from './support/renderScreen';

const NOTE_URL = '/article/dfs?opensNote=true';

test('a failed save says so and keeps the text', async () => {
  const {userStore} = await renderScreen(NOTE_URL);
  jest
    .spyOn(userStore, 'saveNote')
    .mockRejectedValue(new Error('database or disk is full'));
  fireEvent.changeText(screen.getByLabelText('Treść notatki'), 'szkic');
  fireEvent.press(screen.getByText('Zapisz'));
  await advanceTime();
  expect(screen.getByText(/^Nie udało się zapisać notatki/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Treść notatki')).toHaveDisplayValue('szkic');
});

test('the sheet moves above the keyboard', async () => {
  await renderScreen(NOTE_URL);
  fireEvent(screen.getByTestId('keyboard-avoider'), 'layout', {
    persist() {},
    nativeEvent: {layout: FRAME},
  });
  const eventName =
    Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () =>
    DeviceEventEmitter.emit(eventName, {
      endCoordinates: {screenY: FRAME.height - 300, height: 300},
    }),
  );
  await advanceTime();
  expect(screen.getByTestId('keyboard-avoider')).toHaveStyle({
    paddingBottom: 300,
  });
});
