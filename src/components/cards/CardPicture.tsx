import { useEffect } from 'react';

import { StoredPhoto } from '@/components/records/StoredPhoto';
import type { Photo } from '@/type/logbook';

import { Court } from './Court';

type Props = { photo: Photo | undefined; colour: string; onShown?: () => void };

/** Fills its parent with the photo, or with the court where there is none or its file has gone. */
export function CardPicture({ photo, colour, onShown }: Props) {
  const court = <ShownCourt colour={colour} onShown={onShown} />;
  return photo ? (
    <StoredPhoto path={photo.localUri} fallback={court} onDisplay={onShown} />
  ) : (
    court
  );
}

function ShownCourt({ colour, onShown }: Omit<Props, 'photo'>) {
  useEffect(() => onShown?.(), [onShown]);
  return <Court colour={colour} />;
}
