import { Glyph } from './Glyph';

type Props = { ticked: boolean };

export function TickBox({ ticked }: Props) {
  return <Glyph name={ticked ? 'checkbox' : 'square-outline'} size={28} tone="accent" />;
}
