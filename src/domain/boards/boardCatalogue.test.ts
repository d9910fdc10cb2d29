import { BOARDS, getBoard } from './boardCatalogue';

const [firstBoard, ...laterBoards] = BOARDS;

describe('BOARDS', () => {
  it('lists three free boards before three premium boards', () => {
    expect(BOARDS.map((board) => board.isPremium)).toEqual([false, false, false, true, true, true]);
  });

  it.each(['id', 'name', 'landscape'] as const)('gives every board a unique %s', (field) => {
    expect(new Set(BOARDS.map((board) => board[field])).size).toBe(BOARDS.length);
  });

  it('starts with the 12 nodes of Fern Meadow', () => {
    expect(firstBoard).toMatchObject({ id: 'fern-meadow', nodeCount: 12 });
  });

  it('puts the first checkpoint two nodes from the start', () => {
    expect(firstBoard.checkpoints[0]).toBe(2);
  });

  it.each([...BOARDS])('ends $id with a checkpoint', ({ checkpoints, nodeCount }) => {
    expect(checkpoints.at(-1)).toBe(nodeCount - 1);
  });

  it.each(laterBoards)('gives $id 20 to 40 nodes', ({ nodeCount }) => {
    expect(nodeCount).toBeGreaterThanOrEqual(20);
    expect(nodeCount).toBeLessThanOrEqual(40);
  });

  it.each(laterBoards)('spaces the checkpoints of $id 4 to 6 nodes apart', ({ checkpoints }) => {
    const gaps = checkpoints.map((nodeIndex, index) => nodeIndex - (checkpoints[index - 1] ?? 0));

    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(4);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(6);
  });
});

describe('getBoard', () => {
  it('returns the board with the given id', () => {
    expect(getBoard('amber-woods').name).toBe('Amber Woods');
  });

  it('rejects an unknown id', () => {
    expect(() => getBoard('unknown')).toThrow('boardId must identify a bundled board, received "unknown"');
  });
});
