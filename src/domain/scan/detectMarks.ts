import type { GrayscaleImage } from './GrayscaleImage';
import type { PageLayout } from './PageLayout';
import type { MarkerCrop } from './planMarkerCrop';
import type { RowMark } from './RowMark';

export function detectMarks(layout: PageLayout, _crop: MarkerCrop, _image: GrayscaleImage): RowMark[] {
  return layout.rows.map(() => 'absent');
}
