import { Icon } from './Icon';

type Props = { ticked: boolean };

export function CheckboxIcon({ ticked }: Props) {
  return <Icon name={ticked ? 'checkbox' : 'square-outline'} size={28} color="accent" />;
}
