import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { enterText, pressButton, pressControl, waitForIdle } from '../../../tests/helpers/renderApp';
import { getLineTexts, renderReview, scanPage } from '../../../tests/helpers/scanScreens';

function createLineTexts(length: number) {
  return Array.from({ length }, (_, index) => `Read chapter ${index + 1}`);
}

async function setCursor(label: string, cursorIndex: number) {
  const selection = { start: cursorIndex, end: cursorIndex };
  await fireEvent(screen.getByLabelText(label), 'focus');
  await fireEvent(screen.getByLabelText(label), 'selectionChange', { nativeEvent: { selection } });
}

it('splits a line at the cursor', async () => {
  await renderReview(['Buy milk Pay rent']);
  await setCursor('Line 1', 'Buy milk'.length);

  await pressButton('Split at the cursor');

  expect(getLineTexts()).toEqual(['Buy milk', 'Pay rent']);
});

it('explains Split when the cursor is at the end of the line', async () => {
  await renderReview(['Buy milk']);
  await setCursor('Line 1', 'Buy milk'.length);

  await pressButton('Split at the cursor');

  expect(screen.getByText('Tap the text where it should split, then tap Split.')).toBeOnTheScreen();
});

it('merges a line with the line above', async () => {
  await renderReview(['Buy milk', 'Pay rent']);
  await setCursor('Line 2', 0);

  await pressButton('Merge with the line above');

  expect(getLineTexts()).toEqual(['Buy milk Pay rent']);
});

it('starts a new line at each line break of pasted text', async () => {
  await renderReview(['Buy milk', 'Pay rent']);

  await enterText('Line 1', 'Buy milk\nBuy tea\r\n\r\nBuy bread');

  expect(getLineTexts()).toEqual(['Buy milk', 'Buy tea', 'Buy bread', 'Pay rent']);
});

it('suggests a retake when most of the recognized text is not words', async () => {
  await renderReview(['5 A va! if >>', 'E = Ls 3 a MN ce =']);

  expect(screen.getByText(/^This page was hard to read/)).toBeOnTheScreen();
});

it('says that a rescanned page has nothing new', async () => {
  const context = await renderReview(['Buy milk']);
  await pressButton('Import 1 task');

  await scanPage(context, ['Buy milk']);

  expect(screen.getByText(/^Nothing new on this page/)).toBeOnTheScreen();
});

it('moves an added line up', async () => {
  await renderReview(['Buy milk']);
  await pressButton('Add a line');
  await enterText('Line 2', 'Pay rent');

  await pressButton('Move up');

  expect(getLineTexts()).toEqual(['Pay rent', 'Buy milk']);
});

it('changes a title only when its suggestion is accepted', async () => {
  await renderReview(['Call dentist 3pm']);
  expect(getLineTexts()).toEqual(['Call dentist 3pm']);

  await pressControl('checkbox', 'Schedule Call dentist for 15:00');

  expect(getLineTexts()).toEqual(['Call dentist']);
});

it('keeps the first 100 lines and counts the rest', async () => {
  await renderReview(createLineTexts(103));

  expect(getLineTexts()).toHaveLength(100);
  expect(screen.getByText(/^3 lines left out/)).toBeOnTheScreen();
});

it('renders only the edited row on a keystroke', async () => {
  await renderReview(createLineTexts(100));
  const getRowProps = () => screen.getAllByLabelText(/^Line \d+$/).map((input) => input.props);
  const propsBefore = getRowProps();

  await enterText('Line 50', 'Read chapter 50!');

  const renderedProps = getRowProps().filter((props, index) => props !== propsBefore[index]);
  expect(renderedProps.map((props) => props.value)).toEqual(['Read chapter 50!']);
});

describe('an edited Review', () => {
  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    await renderReview(['Buy milk']);
    await enterText('Line 1', 'Buy oat milk');
  });

  it('keeps its lines when the user declines to leave', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(getLineTexts()).toEqual(['Buy oat milk']);
  });

  it('closes when the user confirms', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByRole('heading', { name: 'Review' })).toBeNull();
  });

  it('returns to the camera after a confirmed retake', async () => {
    await pressButton('Retake the photo');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('asks before the back button closes it', async () => {
      await act(() => jest.mocked(BackHandler.addEventListener).mock.lastCall?.[1]());
      await waitForIdle();

      expect(screen.getByText('Discard this scan?')).toBeOnTheScreen();
    });
  }
});
