import { View } from 'react-native';
import type { Parcel } from '../../../infrastructure';
import { ParcelCard } from '../../offline';

/** What this phone has yet to post, newest first like the logs around it. */
export const Unsent = ({ parcels }: { parcels: Parcel[] }) => (
  <View className="gap-3">
    {[...parcels].reverse().map(parcel => (
      <ParcelCard key={parcel.id} parcel={parcel} />
    ))}
  </View>
);
