import { IconTile } from '../common/icon-tile.js';
import { RADIUS } from '../common/theme.js';
import { PhotoImage } from './photos/photo-image.js';

const UNCATEGORIZED_ICON = 'cube-outline';

export function ItemThumbnail({ item: { category, photos }, size = 52 }) {
  const iconTile = (
    <IconTile
      icon={category?.icon ?? UNCATEGORIZED_ICON}
      color={category?.color}
      size={size}
    />
  );
  if (photos.length === 0) {
    return iconTile;
  }
  return (
    <PhotoImage
      url={photos[0].url}
      fallback={iconTile}
      style={{ width: size, height: size, borderRadius: RADIUS.tile }}
    />
  );
}
