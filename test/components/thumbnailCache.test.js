import { getThumbnailUri, thumbnailCache } from '../../src/components/wheel/thumbnailCache';
import { listOptionColors } from '../../src/domain/wheel';
import { buildDistinctWheels } from '../support/builders';

it('holds at most 240 thumbnails after 25 pages of wheels', () => {
  for (const { options } of buildDistinctWheels(500)) getThumbnailUri(listOptionColors(options), 8);

  expect([...thumbnailCache.keys()].length).toBeLessThanOrEqual(240);
});
