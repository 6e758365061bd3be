import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { confirmWrite } from '../../components/save-failure';
import { useServices } from '../../services/services';
import { favouriteIdsQuery, setFavourite } from '../../storage/favourites';
import { useStorage } from '../../storage/storage-provider';
import { useStorageQuery } from '../../storage/use-storage-query';
import { IconButton } from '../../ui/icon-button';

export function FavouriteButton({ exerciseId }: { exerciseId: string }): ReactElement {
  const storage = useStorage();
  const { clock } = useServices();
  const isFavourite = useStorageQuery(favouriteIdsQuery).data?.has(exerciseId) ?? false;
  return (
    <IconButton
      icon={Heart}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      variant={isFavourite ? 'tonal' : 'surface'}
      haptic="selection"
      isFilled={isFavourite}
      onPress={() =>
        void confirmWrite(setFavourite(storage, exerciseId, !isFavourite, clock.now()))
      }
    />
  );
}
