import { NotFound } from '@/components/layout/NotFound';
import { lazyModule, useLazyModule } from '@/hooks/useLazyModule';

export const lazyPages = lazyModule(() => import('@/pages'));

type PageName = keyof typeof import('@/pages') & `${string}Page`;

function LazyPage({ name }: { name: PageName }) {
  const { module: pages, failed } = useLazyModule(lazyPages);
  const LoadedPage = pages?.[name];
  if (failed) return <NotFound reason="This screen could not load. Check the connection and reload the page." />;
  return LoadedPage && <LoadedPage />;
}

export const lazyPage = (name: PageName) =>
  function Route() {
    return <LazyPage name={name} />;
  };
