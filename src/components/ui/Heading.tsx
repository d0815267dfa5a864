import { AppText } from './AppText';

type Props = { children: string };

export function Heading({ children }: Props) {
  return (
    <AppText variant="section" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}
