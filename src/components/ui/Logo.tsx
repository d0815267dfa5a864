import { Image } from 'react-native';

import mark from '@/assets/mark.png';

type Props = { size: number };

/** The app's picture: a calm sun rising over a short list. */
export function Logo({ size }: Props) {
  return <Image aria-hidden alt="" source={mark} style={{ width: size, height: size, alignSelf: 'center' }} />;
}
