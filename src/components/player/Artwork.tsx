import type { ContentCard } from '@remanso/core/model/catalog';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { useItemQuery } from '../../services/catalog/CatalogService';
import { Poster } from '../catalog/Poster';

interface Props {
  card: ContentCard;
}

export const Artwork: FC<Props> = ({ card }) => (
  <Poster
    url={card.posterUrl}
    sharperUrl={useItemQuery(card.id).data?.heroUrl}
    style={StyleSheet.absoluteFill}
  />
);
