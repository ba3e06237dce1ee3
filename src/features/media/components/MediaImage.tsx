import type { ImageSize } from '@meokjul/domain/media';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components';
import { useService } from '../../../infrastructure';
import { mediaUrl } from '../mediaUrl';

interface Props {
  id: string;
  size?: ImageSize;
  fit?: 'cover' | 'contain';
}

function StoredImage({ id, size = 'thumb', fit = 'cover' }: Props) {
  const RemoteImage = useService('RemoteImage');
  const serverUrl = useService('serverUrl');
  const session = useService('session');
  const connection = useService('connection');
  // Held still, so that a renewed token does not reload every picture on screen.
  const [token, setToken] = useState(
    () => session.store.getState().signIn?.accessToken,
  );
  const [failed, setFailed] = useState(false);

  // Android does not say why an image failed. It gets a new try with a newer token, or when the server is back.
  useEffect(() => {
    if (!failed) {
      return;
    }
    session.token().then(
      fresh => {
        setToken(fresh);
        setFailed(fresh === token);
      },
      () => {},
    );
    return connection.listen(
      frame => frame.type === 'ready' && setFailed(false),
    );
  }, [failed, token, session, connection]);

  return failed ? (
    <View className="absolute inset-0 items-center justify-center">
      <Icon name="ImageOff" />
    </View>
  ) : (
    <RemoteImage
      uri={mediaUrl(serverUrl, id, size)}
      authorization={`Bearer ${token}`}
      fit={fit}
      onError={() => setFailed(true)}
    />
  );
}

/** Fills its parent with one of the server's images. Never use it for an ID card: phones cache by address. */
export const MediaImage = (props: Props) => (
  <StoredImage key={props.id} {...props} />
);
