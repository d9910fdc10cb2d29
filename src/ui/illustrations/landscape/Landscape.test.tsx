import { render, screen } from '@testing-library/react-native';
import { Landscape } from './Landscape';

function buildLandscape(width: number, height: number) {
  return <Landscape timeOfDay="night" width={width} height={height} backgroundColour="#121215" />;
}

function queryNodes(type: string) {
  return screen.container.queryAll((node) => node.type === type);
}

function getGroupScales() {
  return queryNodes('RNSVGGroup').flatMap(({ props: { matrix } }) =>
    matrix ? [{ scaleX: matrix[0], scaleY: matrix[3] }] : [],
  );
}

describe('Landscape', () => {
  it('gives each instance its own gradient ids', async () => {
    await render(
      <>
        {buildLandscape(390, 230)}
        {buildLandscape(390, 230)}
      </>,
    );

    const gradientIds = queryNodes('RNSVGLinearGradient').map(({ props }) => props.name);

    expect(new Set(gradientIds).size).toBe(4);
  });

  it('scales the terrain uniformly in a tall frame', async () => {
    await render(buildLandscape(780, 1000));

    expect(getGroupScales()).toContainEqual({ scaleX: 2, scaleY: 2 });
  });

  it('adds a mirrored terrain tile in a wide frame', async () => {
    await render(buildLandscape(800, 230));

    expect(getGroupScales()).toContainEqual({ scaleX: -1, scaleY: 1 });
  });

  it('draws nothing at a width of 0', async () => {
    await render(buildLandscape(0, 230));

    expect(screen.container.children).toEqual([]);
  });
});
