import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from './Layout';
import { Photo } from './Photo';
import { Sheet } from './Sheet';
import { pageWidths, space } from './theme';
import { Touchable } from './Touchable';

const THUMBNAIL_WIDTH = 72;

/**
 * Someone's photos in small, each opening in a sheet.
 * @param {{ photos: { id: string, url: string }[], author: string, token?: string | null }} props
 *   Private photos need the session's `token`.
 */
export function PhotoStrip({ photos, author, token }) {
  const width = Math.min(useWindowDimensions().width, pageWidths.form) - 2 * space.l;
  const [opened, setOpened] = useState({ url: '', isOpen: false });
  const title = `Photo by ${author}`;
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map(({ id, url }, position) => (
        <Touchable
          key={id}
          aria-label={`Photo ${position + 1} by ${author}`}
          onPress={() => setOpened({ url, isOpen: true })}
        >
          <Photo url={url} token={token} width={THUMBNAIL_WIDTH} />
        </Touchable>
      ))}
      <Sheet
        title={title}
        isOpen={opened.isOpen}
        onClose={() => setOpened({ ...opened, isOpen: false })}
      >
        <Photo url={opened.url} token={token} width={width} fit="contain" label={title} />
      </Sheet>
    </Row>
  );
}
