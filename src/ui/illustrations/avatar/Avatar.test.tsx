import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { COSMETICS } from '../../../domain/cosmetics/cosmeticCatalogue';
import { Avatar } from './Avatar';

const avatarCosmetics = COSMETICS.filter(({ kind }) => kind === 'avatar');

async function serialiseArtwork(element: ReactElement) {
  const view = await render(element);
  return JSON.stringify(view.toJSON());
}

async function countDistinctArtworks(elements: ReactElement[]) {
  const artworks = new Set<string>();
  for (const element of elements) {
    artworks.add(await serialiseArtwork(element));
  }
  return artworks.size;
}

describe('Avatar', () => {
  it('draws the default look for an id without artwork', async () => {
    const defaultArtwork = await serialiseArtwork(<Avatar cosmetics={{}} size={120} />);

    const artwork = await serialiseArtwork(
      <Avatar cosmetics={{ character: 'character-unknown' }} size={120} />,
    );

    expect(artwork).toBe(defaultArtwork);
  });

  it.each(avatarCosmetics)('has artwork for $id', async ({ id, slot }) => {
    const defaultArtwork = await serialiseArtwork(<Avatar cosmetics={{}} size={120} />);

    const artwork = await serialiseArtwork(<Avatar cosmetics={{ [slot]: id }} size={120} />);

    expect(artwork).not.toBe(defaultArtwork);
  });

  it('draws each cosmetic differently', async () => {
    const avatars = avatarCosmetics.map(({ id, slot }) => (
      <Avatar key={id} cosmetics={{ [slot]: id }} size={120} />
    ));

    expect(await countDistinctArtworks(avatars)).toBe(avatars.length);
  });

  it('draws each expression differently', async () => {
    const avatars = (['idle', 'happy', 'asleep', 'puzzled'] as const).map((expression) => (
      <Avatar key={expression} cosmetics={{}} expression={expression} size={120} />
    ));

    expect(await countDistinctArtworks(avatars)).toBe(avatars.length);
  });
});
