import { Words } from './Words';

type Props = { children: string };

export function Heading({ children }: Props) {
  return (
    <Words variant="section" role="heading" aria-level={2}>
      {children}
    </Words>
  );
}
