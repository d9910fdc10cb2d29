import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { scrollTo, useReducedMotion } from 'react-native-reanimated';
import { getBoard } from '../../../domain/boards/boardCatalogue';
import { BoardMap } from './BoardMap';
import type { BoardMapProps } from './BoardScroller';

function buildMap(props: Partial<BoardMapProps>) {
  return (
    <BoardMap
      board={getBoard('starfall-ridge')}
      nodeIndex={3}
      avatar={null}
      caption={<Text>2 tasks to move on</Text>}
      topInset={160}
      bottomInset={96}
      aria-label="Starfall Ridge map"
      {...props}
    />
  );
}

async function renderMap(props: Partial<BoardMapProps> = {}) {
  await render(buildMap(props));
  await fireEvent(screen.getByTestId('board-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(scrollTo).mockClear();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

it('labels the map for screen readers', async () => {
  await renderMap();

  expect(screen.getByRole('img', { name: 'Starfall Ridge map' })).toBeOnTheScreen();
});

it('marks a frozen board as paused', async () => {
  await renderMap({ isFrozen: true });

  expect(screen.getByRole('img', { name: 'Paused' })).toBeOnTheScreen();
});

it('hides the caption until the hop ends', async () => {
  await renderMap({ previousNodeIndex: 1 });
  expect(screen.queryByText('2 tasks to move on')).toBeNull();

  await advanceTime(1500);

  expect(screen.getByText('2 tasks to move on')).toBeOnTheScreen();
});

it('ends a hop over the whole board within 3.5 seconds', async () => {
  const onHopEnd = jest.fn();
  await renderMap({ previousNodeIndex: 0, nodeIndex: 39, onHopEnd });

  await advanceTime(3500);

  expect(onHopEnd).toHaveBeenCalledTimes(1);
});

it('scrolls to the top as the avatar hops to the finish', async () => {
  await renderMap({ previousNodeIndex: 0, nodeIndex: 39 });

  await advanceTime(3500);

  expect(jest.mocked(scrollTo).mock.lastCall?.[2]).toBe(0);
});

it('calls onHopEnd once when nodeIndex grows during a hop', async () => {
  const onHopEnd = jest.fn();
  await renderMap({ previousNodeIndex: 1, onHopEnd });
  await advanceTime(600);

  await screen.rerender(buildMap({ previousNodeIndex: 1, nodeIndex: 4, onHopEnd }));
  await advanceTime(3500);

  expect(onHopEnd).toHaveBeenCalledTimes(1);
});

it('does not call onHopEnd when the avatar moved backwards', async () => {
  const onHopEnd = jest.fn();
  await renderMap({ previousNodeIndex: 5, onHopEnd });

  await advanceTime(3500);

  expect(onHopEnd).not.toHaveBeenCalled();
});

it('ends the hop immediately with reduced motion', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const onHopEnd = jest.fn();

  await renderMap({ previousNodeIndex: 0, onHopEnd });

  expect(onHopEnd).toHaveBeenCalledTimes(1);
});
